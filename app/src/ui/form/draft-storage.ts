import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';
import { sessionAtom } from '../../api/state';
import type { KeyValueStorage } from '../../ports/storage';
import { useServices } from '../../services-context';

const DRAFT_KEY_PREFIX = 'draft:';
const ANONYMOUS_KEY_PREFIX = `${DRAFT_KEY_PREFIX}anonymous:`;

export interface DraftStorage<Draft> {
  read(): Draft | null;
  write(draft: Draft): void;
  remove(): void;
}

function useUserKeyPrefix(): string {
  const session = useAtomValue(sessionAtom);
  return session === null || session.isGuest ? ANONYMOUS_KEY_PREFIX : `${DRAFT_KEY_PREFIX}${session.userId}:`;
}

/** Storage for one draft, which survives a killed process. It belongs to the user who opened the screen. */
export function useDraftStorage<Draft>(draftName: string): DraftStorage<Draft> {
  const { storage } = useServices();
  const userKeyPrefix = useUserKeyPrefix();

  const [draftStorage] = useState((): DraftStorage<Draft> => {
    const key = userKeyPrefix + draftName;
    const anonymousKey = ANONYMOUS_KEY_PREFIX + draftName;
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

/** Returns the drafts named `kind` or `kind:ID`, by name. Rereads them when the screen gains focus. */
export function useDraftList<Draft>(kind: string): Map<string, Draft> {
  const { storage } = useServices();
  const userKeyPrefix = useUserKeyPrefix();
  const [drafts, setDrafts] = useState(new Map<string, Draft>());

  useFocusEffect(
    useCallback(() => {
      const readEntries = (keyPrefix: string): [string, Draft][] =>
        storage
          .listKeys()
          .filter((key) => key === keyPrefix + kind || key.startsWith(`${keyPrefix}${kind}:`))
          .map((key) => [key.slice(keyPrefix.length), JSON.parse(storage.getItem(key) ?? 'null') as Draft]);
      setDrafts(new Map([...readEntries(ANONYMOUS_KEY_PREFIX), ...readEntries(userKeyPrefix)]));
    }, [kind, storage, userKeyPrefix]),
  );
  return drafts;
}

export function removeAllDrafts(storage: KeyValueStorage): void {
  for (const key of storage.listKeys()) {
    if (key.startsWith(DRAFT_KEY_PREFIX)) storage.removeItem(key);
  }
}
