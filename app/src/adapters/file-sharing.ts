import type { FileSharing } from '../ports/file-sharing';

export function createNativeFileSharing(): FileSharing {
  return {};
}
