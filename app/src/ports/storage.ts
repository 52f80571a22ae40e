export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
}

/** Holds one small secret, the serialized session, in the platform's keychain. */
export interface SessionStorage {
  read(): string | null;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}
