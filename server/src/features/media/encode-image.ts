import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE, MAX_UPLOAD_PIXEL_COUNT, MAX_UPLOAD_SIDE } from '@wind-band/contract/media';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/api-error';

const THUMBNAIL_SIDE = 400;
const JPEG_QUALITIES = [85, 70, 50, 30, 10];

// The first bytes of a JPEG, a PNG and a WebP file. They keep every other format, such as SVG, from reaching a decoder.
const SIGNATURE_LENGTH = 12;
const SIGNATURE_HEX_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export interface EncodedImage {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function throwDamagedImageError(error: Error): never {
  throw new ApiError('DAMAGED_IMAGE', `the image cannot be decoded: ${error.message}`);
}

/** Reads only the header, so that an oversized image is refused before any pixel is decoded. */
async function validateHeader(content: Buffer): Promise<void> {
  if (!SIGNATURE_HEX_PATTERN.test(content.toString('hex', 0, SIGNATURE_LENGTH))) {
    throw new ApiError('UNSUPPORTED_IMAGE', 'the content is not a JPEG, PNG or WebP image');
  }
  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata().catch(throwDamagedImageError);
  if (width * height > MAX_UPLOAD_PIXEL_COUNT || Math.max(width, height) > MAX_UPLOAD_SIDE) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `width=${width} height=${height} exceeds ${MAX_UPLOAD_PIXEL_COUNT} pixels, or ${MAX_UPLOAD_SIDE} on one side`,
    );
  }
}

async function encodeWithinLimit(image: Sharp): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const content = await image.clone().jpeg({ quality }).toBuffer();
    if (content.length <= MAX_IMAGE_BYTES) return content;
  }
  throw new ApiError('IMAGE_TOO_LARGE', `the image exceeds ${MAX_IMAGE_BYTES} bytes at the lowest quality`);
}

/** Re-encodes an untrusted file as an upright JPEG without metadata, within MAX_IMAGE_SIDE and MAX_IMAGE_BYTES. */
export async function encodeImage(content: Buffer): Promise<EncodedImage> {
  await validateHeader(content);
  const { data: pixels, info } = await sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedImageError);

  const { width, height, channels } = info;
  const image = sharp(pixels, { raw: { width, height, channels } });
  const full = await encodeWithinLimit(image);
  const thumbnail = await image
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { full, thumbnail, width, height };
}
