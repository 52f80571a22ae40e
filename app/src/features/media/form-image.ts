import { Image, MAX_IMAGE_BYTES, MAX_IMAGE_SIDE } from '@wind-band/contract/media';
import { type } from '@wind-band/contract/schema';
import type { CompressionLevel, Images } from '../../ports/images';

/** A compressed photo on the phone that is not uploaded yet. */
const DraftImage = type({ fileKey: 'string' });
type DraftImage = typeof DraftImage.infer;

/** An image as a form holds it: one that the server has, or a new one. */
export const FormImage = type('object').narrow(
  (value): value is Image | DraftImage => Image.allows(value) || DraftImage.allows(value),
);
export type FormImage = Image | DraftImage;

const COMPRESSION_LEVELS: CompressionLevel[] = [
  { maxSide: MAX_IMAGE_SIDE, quality: 0.85 },
  { maxSide: MAX_IMAGE_SIDE, quality: 0.65 },
  { maxSide: 1280, quality: 0.6 },
  { maxSide: 960, quality: 0.5 },
];

/** Compresses a photo at the mildest level that fits MAX_IMAGE_BYTES, and saves the result as a draft file. */
export async function createDraftImage(images: Images, photoUri: string): Promise<FormImage> {
  for (const level of COMPRESSION_LEVELS) {
    const { uri, byteCount } = await images.compressImage(photoUri, level);
    if (byteCount <= MAX_IMAGE_BYTES) return { fileKey: await images.saveDraftFile(uri) };
  }
  throw new Error(`the photo exceeds ${MAX_IMAGE_BYTES} bytes at every compression level`);
}
