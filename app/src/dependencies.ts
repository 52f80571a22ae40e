import type { Locale } from '@wind-band/contract/fields';
import type { Camera } from './ports/camera';
import type { Dialogs } from './ports/dialogs';
import type { DocumentInput } from './ports/document-input';
import type { FileSharing } from './ports/file-sharing';
import type { Images } from './ports/images';
import type { Links } from './ports/links';
import type { Network } from './ports/network';
import type { Purchases } from './ports/purchases';
import type { Push } from './ports/push';
import type { RichTextEditor } from './ports/rich-text-editor';
import type { Scanner } from './ports/scanner';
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
  purchases: Purchases;
  richTextEditor: RichTextEditor;
  scanner: Scanner;
  fileSharing: FileSharing;
  documentInput: DocumentInput;
  images: Images;
  camera: Camera;
}
