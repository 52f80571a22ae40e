import type { FileSharing } from '@wind-band/app/src/ports/file-sharing';

export function createBrowserFileSharing(): FileSharing {
  return {};
}
