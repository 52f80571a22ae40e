import { Editor } from '@tiptap/core';
import { StarterKit } from '@tiptap/starter-kit';
import { buildEditorCss } from '@wind-band/app/src/features/rich-text/editor-css';
import type { EditorControls, EditorViewProps, RichTextEditor } from '@wind-band/app/src/ports/rich-text-editor';
import { useColors } from '@wind-band/app/src/ui/theme';
import { HEADING_LEVELS, type RichText } from '@wind-band/contract/rich-text';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

const EXTENSIONS = [
  StarterKit.configure({
    heading: { levels: [...HEADING_LEVELS] },
    link: { openOnClick: false },
    code: false,
    codeBlock: false,
    horizontalRule: false,
    strike: false,
    trailingNode: false,
  }),
];

function getControls(editor: Editor): EditorControls {
  const startCommand = (): ReturnType<Editor['chain']> => editor.chain().focus();
  return {
    formats: {
      heading: { isActive: editor.isActive('heading'), toggle: () => startCommand().toggleHeading({ level: 2 }).run() },
      bold: { isActive: editor.isActive('bold'), toggle: () => startCommand().toggleBold().run() },
      italic: { isActive: editor.isActive('italic'), toggle: () => startCommand().toggleItalic().run() },
      underline: { isActive: editor.isActive('underline'), toggle: () => startCommand().toggleUnderline().run() },
      bulletList: { isActive: editor.isActive('bulletList'), toggle: () => startCommand().toggleBulletList().run() },
      orderedList: { isActive: editor.isActive('orderedList'), toggle: () => startCommand().toggleOrderedList().run() },
      blockquote: { isActive: editor.isActive('blockquote'), toggle: () => startCommand().toggleBlockquote().run() },
    },
    linkUrl: editor.isActive('link') ? String(editor.getAttributes('link').href) : undefined,
    hasSelectedText: !editor.state.selection.empty,
    setLink(href) {
      const command = startCommand().extendMarkRange('link');
      (href === '' ? command.unsetLink() : command.setLink({ href })).run();
    },
    canUndo: editor.can().undo(),
    undo: () => startCommand().undo().run(),
  };
}

/** Tiptap, which the phone runs inside a WebView, mounted directly in the page. */
function EditorView({ label, initialContent, onChange, renderToolbar }: EditorViewProps): ReactNode {
  const colors = useColors();
  const elementRef = useRef<HTMLDivElement>(null);
  const [content] = useState(initialContent);
  const [controls, setControls] = useState<EditorControls>();
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    const editor = new Editor({
      element: elementRef.current,
      extensions: EXTENSIONS,
      content,
      autofocus: 'end',
      editorProps: { attributes: { role: 'textbox', 'aria-label': label } },
      onTransaction: (event) => setControls(getControls(event.editor)),
      onUpdate: (event) => reportChange(event.editor.getJSON() as RichText),
    });
    return () => editor.destroy();
  }, [content, label]);

  return (
    <>
      <style>{buildEditorCss(colors)}</style>
      <div ref={elementRef} style={{ flex: 1, overflow: 'auto' }} />
      {controls && renderToolbar(controls)}
    </>
  );
}

export function createBrowserRichTextEditor(): RichTextEditor {
  return { EditorView };
}
