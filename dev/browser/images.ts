import type { CompressionLevel, Images } from '@wind-band/app/src/ports/images';
import { launchImageLibraryAsync } from 'expo-image-picker';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function encodeAsDataUrl(uri: string, { maxSide, quality }: CompressionLevel): Promise<string> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality);
}

/** Cropping keeps the whole photo. The key of a draft file is its data URL, so the form's draft holds the image. */
export function createBrowserImages(): Images {
  return {
    async pickFromGallery(maxCount) {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: maxCount > 1 });
      return assets ?? [];
    },
    cropPhoto: (photo) => Promise.resolve(photo.uri),
    async compressImage(sourceUri, level) {
      const uri = await encodeAsDataUrl(sourceUri, level);
      return { uri, byteCount: (await readBlob(uri)).size };
    },
    saveDraftFile: (uri) => Promise.resolve(uri),
    getDraftFileUri: (fileKey) => fileKey,
    listDraftFileKeys: () => [],
    deleteDraftFile() {},
    async uploadDraftFile(fileKey, { url, headers, signal, onProgress }) {
      const response = await fetch(url, { method: 'POST', headers, signal, body: await readBlob(fileKey) });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };
}
