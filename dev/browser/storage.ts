import type { KeyValueStorage, SessionStorage } from '@wind-band/app/src/ports/storage';

export const browserStorage: KeyValueStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

export const browserSessionStorage: SessionStorage = {
  read: () => localStorage.getItem('session'),
  write: (value) => Promise.resolve(localStorage.setItem('session', value)),
  clear: () => Promise.resolve(localStorage.removeItem('session')),
};
