export function createFakeDocumentInput() {
  const documentInput = {
    clipboardText: '',
    /** The content of the file that the user picks next; null cancels the picker. */
    fileContent: null as Buffer | null,
    readClipboardText: async () => documentInput.clipboardText,
    async pickDocument() {
      const content = documentInput.fileContent;
      return content && { byteCount: content.length, readBytes: async () => new Uint8Array(content) };
    },
  };
  return documentInput;
}
