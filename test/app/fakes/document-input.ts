export function createFakeDocumentInput() {
  return {};
}
