import type { RichTextEditor } from '../ports/rich-text-editor';

export function createNativeRichTextEditor(): RichTextEditor {
  return {};
}
