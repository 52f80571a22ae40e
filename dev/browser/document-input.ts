import type { DocumentInput, PickedDocument } from '@wind-band/app/src/ports/document-input';

function toPickedDocument(file: File): PickedDocument {
  return { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

export function createBrowserDocumentInput(): DocumentInput {
  return {
    readClipboardText: () => navigator.clipboard.readText().catch(() => ''),
    pickDocument: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = () => resolve(input.files?.[0] ? toPickedDocument(input.files[0]) : null);
        input.oncancel = () => resolve(null);
        input.click();
      }),
  };
}
