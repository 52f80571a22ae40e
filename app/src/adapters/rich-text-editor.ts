import { lazy } from 'react';
import type { RichTextEditor } from '../ports/rich-text-editor';

/** The view is imported on first use, so that start-up does not evaluate tentap, Tiptap and ProseMirror. */
export function createNativeRichTextEditor(): RichTextEditor {
  return { EditorView: lazy(() => import('./tentap-editor-view')) };
}
