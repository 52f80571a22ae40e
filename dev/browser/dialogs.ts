import type { Dialogs } from '@wind-band/app/src/ports/dialogs';
import { showBanner } from './banner';

export const browserDialogs: Dialogs = {
  confirm: ({ title, message = '' }) => Promise.resolve(window.confirm(`${title}\n${message}`)),
  showAlert: (message) => window.alert(message),
  showToast: (title) => showBanner(title, 1500),
};
