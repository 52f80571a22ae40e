import { randomUUID } from 'expo-crypto';
import type { AppDependencies } from '../dependencies';
import { nativeDialogs } from './dialogs';
import { nativeLinks } from './links';
import { getDeviceLocale } from './locale';
import { createNativeNetwork } from './network';
import { createNativePush } from './push';
import { keychainSessionStorage, sqliteStorage } from './storage';

export function createNativeDependencies(serverUrl: string): AppDependencies {
  return {
    serverUrl,
    generateId: randomUUID,
    getLocale: getDeviceLocale,
    dialogs: nativeDialogs,
    links: nativeLinks,
    network: createNativeNetwork(),
    push: createNativePush(),
    sessionStorage: keychainSessionStorage,
    storage: sqliteStorage,
  };
}
