import type { Links } from '@wind-band/app/src/ports/links';

// In a browser the navigator reads the address bar itself, so no link arrives through this port.
export const browserLinks: Links = {
  openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
  openSettings: () => Promise.resolve(window.alert("A phone opens the app's settings here.")),
  shareText: (text) => Promise.resolve(void window.prompt('A phone opens the share sheet with this text:', text)),
  getInitialUrl: () => Promise.resolve(null),
  subscribeToUrls: () => () => undefined,
};
