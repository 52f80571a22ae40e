import { useEffect } from 'react';
import { sessionAtom } from '../../api/state';
import type { Images } from '../../ports/images';
import type { KeyValueStorage } from '../../ports/storage';
import { useServices } from '../../services-context';

function deleteUnusedDraftFiles(images: Images, storage: KeyValueStorage): void {
  const fileKeys = images.listDraftFileKeys();
  if (fileKeys.length === 0) return;

  const storedValues = storage.listKeys().map((key) => storage.getItem(key) ?? '');
  for (const fileKey of fileKeys) {
    if (!storedValues.some((value) => value.includes(fileKey))) images.deleteDraftFile(fileKey);
  }
}

/** Deletes the photos that no saved draft refers to, when the app starts and when the user signs out. */
export function useDraftImageCleanup(): void {
  const { images, storage, store } = useServices();

  useEffect(() => {
    deleteUnusedDraftFiles(images, storage);
    return store.sub(sessionAtom, () => {
      if (store.get(sessionAtom) === null) deleteUnusedDraftFiles(images, storage);
    });
  }, [images, storage, store]);
}
