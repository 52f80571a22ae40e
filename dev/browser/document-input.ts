import type { DocumentInput } from '@wind-band/app/src/ports/document-input';

export function createBrowserDocumentInput(): DocumentInput {
  return {};
}
