import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentInput } from '../ports/document-input';

export function createNativeDocumentInput(): DocumentInput {
  return {
    readClipboardText: () => getStringAsync(),
    async pickDocument() {
      // There is no type filter, because Android's providers report a CSV file under many MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (assets?.[0] === undefined) return null;
      const file = new File(assets[0].uri);
      return { byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
