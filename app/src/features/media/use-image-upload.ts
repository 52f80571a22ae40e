import { ERROR_STATUSES } from '@wind-band/contract/errors';
import { Image, MEDIA_PATH } from '@wind-band/contract/media';
import { useState } from 'react';
import { RequestError, toRequestError } from '../../api/errors';
import { sessionAtom } from '../../api/state';
import { useServices, type Services } from '../../services-context';
import type { FormImage } from './form-image';

const UPLOAD_TIMEOUT_MS = 120_000;

/** For this long, a retried submit reuses a finished upload. The server keeps an unreferenced one for a day. */
const UPLOAD_REUSE_MS = 60 * 60 * 1000;

interface ImageUpload {
  /** Uploads the new ones of `formImages` and returns the media ids of all, in order. Rejects with a RequestError. */
  uploadImages: (formImages: FormImage[]) => Promise<string[]>;
  /** From 0 to 1 during an upload, otherwise null. */
  progress: number | null;
}

async function uploadFile(
  services: Services,
  fileKey: string,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
  try {
    const { status, body } = await services.images.uploadDraftFile(fileKey, {
      url: services.serverUrl + MEDIA_PATH,
      headers: { authorization: `Bearer ${services.store.get(sessionAtom)?.token}`, 'content-type': 'image/jpeg' },
      signal: controller.signal,
      onProgress,
    });
    if (status === ERROR_STATUSES.UNAUTHORIZED) services.store.set(sessionAtom, null);
    if (status !== 200) throw toRequestError(status, JSON.parse(body));
    return Image.assert(JSON.parse(body)).id;
  } catch (error) {
    throw error instanceof RequestError ? error : new RequestError('NETWORK_ERROR', String(error));
  } finally {
    clearTimeout(timeout);
  }
}

export function useImageUpload(): ImageUpload {
  const services = useServices();
  const [isUploading, setIsUploading] = useState(false);
  const [progress, setProgress] = useState(0);

  function uploadOnce(fileKey: string, imageIndex: number, imageCount: number): Promise<string> {
    const reportProgress = (fraction: number): void => setProgress((imageIndex + fraction) / imageCount);
    setIsUploading(true);
    reportProgress(0);
    return services.queryClient.fetchQuery({
      queryKey: ['upload', services.store.get(sessionAtom)?.userId, fileKey],
      queryFn: () => uploadFile(services, fileKey, reportProgress),
      staleTime: UPLOAD_REUSE_MS,
      retry: false,
    });
  }

  async function uploadImages(formImages: FormImage[]): Promise<string[]> {
    try {
      const mediaIds: string[] = [];
      for (const [imageIndex, image] of formImages.entries()) {
        mediaIds.push('id' in image ? image.id : await uploadOnce(image.fileKey, imageIndex, formImages.length));
      }
      return mediaIds;
    } finally {
      setIsUploading(false);
    }
  }

  return { uploadImages, progress: isUploading ? progress : null };
}
