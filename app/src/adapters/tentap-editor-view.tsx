import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  editorHtml,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  OrderedListBridge,
  RichText as TentapView,
  UnderlineBridge,
  useBridgeState,
  useEditorBridge,
  type EditorBridge,
} from '@10play/tentap-editor';
import { HEADING_LEVELS, type RichText } from '@wind-band/contract/rich-text';
import { useMemo, useState, type ReactNode } from 'react';
import { buildEditorCss } from '../features/rich-text/editor-css';
import type { EditorViewProps } from '../ports/rich-text-editor';
import { useColors } from '../ui/theme';

// Only the nodes and marks that the contract allows, so that pasted text loses all other formatting.
const FORMAT_BRIDGES = [
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  HardBreakBridge,
  HeadingBridge.configureExtension({ levels: HEADING_LEVELS }),
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  OrderedListBridge,
  UnderlineBridge,
];

// With lang="en", the WebView draws kanji with Chinese glyph shapes. This can go when tentap has a language option.
// tentap 1.0.1 omits the type declaration of editorHtml.
const JAPANESE_EDITOR_HTML = (editorHtml as string).replace('<html lang="en">', '<html lang="ja">');

function Toolbar({
  editor,
  renderToolbar,
}: { editor: EditorBridge } & Pick<EditorViewProps, 'renderToolbar'>): ReactNode {
  const state = useBridgeState(editor);
  return renderToolbar({
    formats: {
      heading: { isActive: state.headingLevel !== undefined, toggle: () => editor.toggleHeading(2) },
      bold: { isActive: state.isBoldActive, toggle: editor.toggleBold },
      italic: { isActive: state.isItalicActive, toggle: editor.toggleItalic },
      underline: { isActive: state.isUnderlineActive, toggle: editor.toggleUnderline },
      bulletList: { isActive: state.isBulletListActive, toggle: editor.toggleBulletList },
      orderedList: { isActive: state.isOrderedListActive, toggle: editor.toggleOrderedList },
      blockquote: { isActive: state.isBlockquoteActive, toggle: editor.toggleBlockquote },
    },
    linkUrl: state.activeLink,
    hasSelectedText: state.canSetLink,
    setLink: editor.setLink,
    canUndo: state.canUndo,
    undo: editor.undo,
  });
}

export default function TentapEditorView({
  label,
  initialContent,
  onChange,
  renderToolbar,
}: EditorViewProps): ReactNode {
  // The WebView loads its CSS once, so its background must not follow a later change of the color scheme either.
  const [colors] = useState(useColors());
  const [mountedContent] = useState(initialContent);
  const bridgeExtensions = useMemo(
    () => [...FORMAT_BRIDGES, CoreBridge.configureCSS(buildEditorCss(colors))],
    [colors],
  );
  const editor = useEditorBridge({
    bridgeExtensions,
    customSource: JAPANESE_EDITOR_HTML,
    initialContent: mountedContent,
    autofocus: true,
    theme: { webview: { backgroundColor: colors.surface } },
    onChange: () => void editor.getJSON().then((content) => onChange(content as RichText)),
  });

  return (
    <>
      <TentapView editor={editor} accessibilityLabel={label} />
      <Toolbar editor={editor} renderToolbar={renderToolbar} />
    </>
  );
}
