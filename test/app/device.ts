import { randomUUID } from 'node:crypto';
import type { Locale } from '@wind-band/contract/fields';
import type { TestUser } from '../factories/users';
import type { TestServer } from '../server/test-server';
import { createFakeCamera } from './fakes/camera';
import { createFakeDocumentInput } from './fakes/document-input';
import { createFakeFileSharing } from './fakes/file-sharing';
import { createFakeImages } from './fakes/images';
import { createListeners } from './fakes/listeners';
import { createFakeNetwork } from './fakes/network';
import { createFakePurchases } from './fakes/purchases';
import { createFakePush } from './fakes/push';
import { createFakeRichTextEditor } from './fakes/rich-text-editor';
import { createFakeScanner } from './fakes/scanner';
import { createMemorySessionStorage, createMemoryStorage } from './fakes/storage';

export interface DeviceOptions {
  /** The user who is signed in on the device. */
  user?: TestUser;
  locale?: Locale;
  /** The path of the link that starts the app, such as `groups/ID`. */
  linkPath?: string;
}

export type TestDevice = ReturnType<typeof createDevice>;

/** The app's dependencies as fakes. Their state outlives the app, as a phone's does. */
export function createDevice(server: TestServer, { user, locale = 'en', linkPath }: DeviceOptions = {}) {
  const session = user && JSON.stringify({ token: user.token, userId: user.id, isGuest: user.email === null });
  const network = createFakeNetwork();
  const urls = createListeners<string>();

  return {
    serverUrl: server.url,
    generateId: randomUUID,
    getLocale: () => locale,
    dialogs: { confirm: jest.fn(async () => true), showAlert: jest.fn(), showToast: jest.fn() },
    links: {
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      getInitialUrl: jest.fn(async () => (linkPath === undefined ? null : `windband://${linkPath}`)),
      subscribeToUrls: urls.subscribe,
      receiveUrl: urls.emit,
    },
    network,
    push: createFakePush(),
    sessionStorage: createMemorySessionStorage(session ?? null),
    storage: createMemoryStorage(),
    purchases: createFakePurchases(server),
    richTextEditor: createFakeRichTextEditor(),
    scanner: createFakeScanner(),
    fileSharing: createFakeFileSharing(),
    documentInput: createFakeDocumentInput(),
    images: createFakeImages(network),
    camera: createFakeCamera(),
  };
}
