import type { FileSharing, SharedFile } from '@wind-band/app/src/ports/file-sharing';

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Sharing and saving both download the file. */
export function createBrowserFileSharing(): FileSharing {
  return {
    shareFile(file) {
      downloadFile(file);
      return Promise.resolve();
    },
    saveFile(file) {
      downloadFile(file);
      return Promise.resolve(true);
    },
  };
}
