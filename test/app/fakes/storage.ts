import type { KeyValueStorage, SessionStorage } from '@wind-band/app/src/ports/storage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

export function createMemorySessionStorage(initialValue: string | null): SessionStorage {
  let storedValue = initialValue;
  return {
    read: () => storedValue,
    async write(value) {
      storedValue = value;
    },
    async clear() {
      storedValue = null;
    },
  };
}
