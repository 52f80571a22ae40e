import type { DocumentInput } from '../ports/document-input';

export function createNativeDocumentInput(): DocumentInput {
  return {};
}
