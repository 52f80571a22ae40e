import type { Locale } from '@wind-band/contract/fields';
import type { Dialogs } from './ports/dialogs';
import type { Links } from './ports/links';
import type { Network } from './ports/network';
import type { Push } from './ports/push';
import type { KeyValueStorage, SessionStorage } from './ports/storage';

/** What an entry point passes to the app: native adapters on a phone, stand-ins in the preview and in tests. */
export interface AppDependencies {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  /** Returns a random UUID. */
  generateId: () => string;
  getLocale: () => Locale;
  dialogs: Dialogs;
  links: Links;
  network: Network;
  push: Push;
  sessionStorage: SessionStorage;
  storage: KeyValueStorage;
}
