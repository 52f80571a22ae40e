import { registerApp } from '@wind-band/app/src/register-app';
import { createFakePurchases } from '../client/fake-purchases';
import { createBrowserCamera } from './camera';
import { browserDialogs } from './dialogs';
import { createBrowserDocumentInput } from './document-input';
import { createBrowserFileSharing } from './file-sharing';
import { createBrowserImages } from './images';
import { browserLinks } from './links';
import { browserNetwork } from './network';
import { createBannerPush } from './push';
import { createBrowserRichTextEditor } from './rich-text-editor';
import { createBrowserScanner } from './scanner';
import { browserSessionStorage, browserStorage } from './storage';

// The stand-in server forwards API requests and adds the CORS headers that only a browser needs.
const standInUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_STAND_IN_PORT}`;

// The navigator drops ?lang= from the address, and a tap on a push reloads the page.
const requestedLanguage = new URLSearchParams(location.search).get('lang');
if (requestedLanguage !== null) sessionStorage.setItem('lang', requestedLanguage);
const locale = (sessionStorage.getItem('lang') ?? navigator.language).startsWith('ja') ? 'ja' : 'en';

// Without this the browser draws kanji with Chinese glyph shapes.
document.documentElement.lang = 'ja';

registerApp({
  serverUrl: standInUrl,
  generateId: () => crypto.randomUUID(),
  getLocale: () => locale,
  dialogs: browserDialogs,
  links: browserLinks,
  network: browserNetwork,
  push: createBannerPush(standInUrl),
  sessionStorage: browserSessionStorage,
  storage: browserStorage,
  purchases: createFakePurchases(standInUrl),
  richTextEditor: createBrowserRichTextEditor(),
  scanner: createBrowserScanner(),
  fileSharing: createBrowserFileSharing(),
  documentInput: createBrowserDocumentInput(),
  images: createBrowserImages(),
  camera: createBrowserCamera(),
});
