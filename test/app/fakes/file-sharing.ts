import type { SharedFile } from '@wind-band/app/src/ports/file-sharing';

/** Records the files that the app shares or saves. */
export function createFakeFileSharing() {
  const sharedFiles: SharedFile[] = [];
  const savedFiles: SharedFile[] = [];

  return {
    sharedFiles,
    savedFiles,
    async shareFile(file: SharedFile) {
      sharedFiles.push(file);
    },
    async saveFile(file: SharedFile) {
      savedFiles.push(file);
      return true;
    },
  };
}
