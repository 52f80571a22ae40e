export interface SharedFile {
  /** With its extension and without a directory. */
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileSharing {
  /** Opens the system's share sheet, from which the file can also be printed. */
  shareFile(file: SharedFile): Promise<void>;
  /** Lets the user keep the file on the phone. Resolves with true if it is known to have been saved. */
  saveFile(file: SharedFile): Promise<boolean>;
}
