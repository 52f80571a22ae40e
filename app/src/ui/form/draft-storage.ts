import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { sessionAtom } from '../../api/state';
import type { KeyValueStorage } from '../../ports/storage';
import { useServices } from '../../services-context';

const DRAFT_KEY_PREFIX = 'draft:';

export interface DraftStorage<Draft> {
  read(): Draft | null;
  write(draft: Draft): void;
  remove(): void;
}

/** Storage for one draft, which survives a killed process. It belongs to the user who opened the screen. */
export function useDraftStorage<Draft>(draftName: string): DraftStorage<Draft> {
  const { storage } = useServices();
  const session = useAtomValue(sessionAtom);

  const [draftStorage] = useState((): DraftStorage<Draft> => {
    const key = `${DRAFT_KEY_PREFIX}${session === null || session.isGuest ? 'anonymous' : session.userId}:${draftName}`;
    const anonymousKey = `${DRAFT_KEY_PREFIX}anonymous:${draftName}`;
    return {
      // A draft begun before signing in is still offered afterwards.
      read: () => JSON.parse(storage.getItem(key) ?? storage.getItem(anonymousKey) ?? 'null') as Draft | null,
      write: (draft) => storage.setItem(key, JSON.stringify(draft)),
      remove() {
        storage.removeItem(key);
        storage.removeItem(anonymousKey);
      },
    };
  });
  return draftStorage;
}

export function removeAllDrafts(storage: KeyValueStorage): void {
  for (const key of storage.listKeys()) {
    if (key.startsWith(DRAFT_KEY_PREFIX)) storage.removeItem(key);
  }
}
