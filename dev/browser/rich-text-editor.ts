import type { RichTextEditor } from '@wind-band/app/src/ports/rich-text-editor';

export function createBrowserRichTextEditor(): RichTextEditor {
  return {};
}
