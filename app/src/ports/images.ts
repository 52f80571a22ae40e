/** A temporary image file, which the system may delete once the app has stopped. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface CropLabels {
  title: string;
  confirm: string;
  cancel: string;
}

export interface CompressionLevel {
  /** In pixels. */
  maxSide: number;
  /** The JPEG quality, from 0 to 1. */
  quality: number;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the share of bytes sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface Images {
  /** Opens the system's photo picker, which needs no permission. Resolves with no photo if the user cancels. */
  pickFromGallery(maxCount: number): Promise<Photo[]>;
  /** Opens a free-form cropper. Resolves with the URI of the result, or null if the user cancels. */
  cropPhoto(photo: Photo, labels: CropLabels): Promise<string | null>;
  compressImage(uri: string, level: CompressionLevel): Promise<{ uri: string; byteCount: number }>;
  /** Copies a temporary file to where it survives a restart. Resolves with the key of that draft file. */
  saveDraftFile(uri: string): Promise<string>;
  getDraftFileUri(fileKey: string): string;
  listDraftFileKeys(): string[];
  deleteDraftFile(fileKey: string): void;
  /** POSTs the file as the request body. Rejects only if no response arrives. */
  uploadDraftFile(fileKey: string, request: UploadRequest): Promise<{ status: number; body: string }>;
}
