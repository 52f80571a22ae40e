import { randomUUID } from 'node:crypto';
import type { Photo } from '@wind-band/app/src/ports/images';
import { buildJpeg } from '../../factories/media';

const DATA_URL_PREFIX = 'data:image/jpeg;base64,';

function readContent(uri: string): Buffer {
  return Buffer.from(uri.slice(DATA_URL_PREFIX.length), 'base64');
}

/** Returns a photo whose URI holds `content`, by default a small JPEG. */
export async function buildPhoto(content?: Buffer): Promise<Photo> {
  return { uri: DATA_URL_PREFIX + (content ?? (await buildJpeg())).toString('base64'), width: 60, height: 80 };
}

/** The gallery returns one photo. Cropping and compressing change nothing; uploads are real. */
export function createFakeImages(network) {
  const draftUrisByKey = new Map<string, string>();

  return {
    pickFromGallery: jest.fn(async () => [await buildPhoto()]),
    cropPhoto: jest.fn(async (photo: Photo) => photo.uri),
    compressImage: jest.fn(async (uri: string) => ({ uri, byteCount: readContent(uri).length })),
    async saveDraftFile(uri: string) {
      const fileKey = randomUUID();
      draftUrisByKey.set(fileKey, uri);
      return fileKey;
    },
    getDraftFileUri: (fileKey: string) => draftUrisByKey.get(fileKey),
    listDraftFileKeys: () => [...draftUrisByKey.keys()],
    deleteDraftFile: (fileKey: string) => void draftUrisByKey.delete(fileKey),
    uploadDraftFile: jest.fn(async (fileKey: string, { url, headers, onProgress }) => {
      const body = readContent(draftUrisByKey.get(fileKey));
      const response = await network.fetch(url, { method: 'POST', headers, body });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    }),
  };
}
