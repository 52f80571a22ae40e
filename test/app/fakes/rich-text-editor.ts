export function createFakeRichTextEditor() {
  return {};
}
