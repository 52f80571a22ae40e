import { getItem } from 'expo-secure-store';
import { keychainSessionStorage } from './storage';

jest.mock('expo-secure-store', () => ({ getItem: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({}));

test('a session that the keystore cannot decrypt is read as no session', () => {
  jest.mocked(getItem).mockImplementation(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(keychainSessionStorage.read()).toBeNull();
});
