import { randomUUID } from 'expo-crypto';
import type { AppDependencies } from '../dependencies';
import { createNativeCamera } from './camera';
import { nativeDialogs } from './dialogs';
import { createNativeDocumentInput } from './document-input';
import { createNativeFileSharing } from './file-sharing';
import { createNativeImages } from './images';
import { nativeLinks } from './links';
import { getDeviceLocale } from './locale';
import { createNativeNetwork } from './network';
import { createNativePurchases } from './purchases';
import { createNativePush } from './push';
import { createNativeRichTextEditor } from './rich-text-editor';
import { createNativeScanner } from './scanner';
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
    purchases: createNativePurchases(),
    richTextEditor: createNativeRichTextEditor(),
    scanner: createNativeScanner(),
    fileSharing: createNativeFileSharing(),
    documentInput: createNativeDocumentInput(),
    images: createNativeImages(),
    camera: createNativeCamera(),
  };
}
