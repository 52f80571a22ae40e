export interface PickedDocument {
  byteCount: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Text and files that the user brings in from other apps. */
export interface DocumentInput {
  /** Resolves with an empty string if the clipboard holds no text or the user denies pasting. */
  readClipboardText(): Promise<string>;
  /** Opens the system's file picker. Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
