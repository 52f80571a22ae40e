import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ServerConfig } from '../../context';
import type { EncodedImage } from './encode-image';

export const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;
type ImageVariant = (typeof IMAGE_VARIANTS)[number];

export type MediaConfig = Pick<ServerConfig, 'mediaDirectory'>;

// The id's first two digits spread the files over 256 directories.
function getImagePath({ mediaDirectory }: MediaConfig, mediaId: string, variant: ImageVariant): string {
  return path.join(mediaDirectory, mediaId.slice(0, 2), `${mediaId}-${variant}.jpg`);
}

/** Creates the directory if it is missing, and throws unless this process can write to it. */
export async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY=${mediaDirectory} must be a writable directory.`, { cause: error });
  }
}

export async function writeImageFiles(config: MediaConfig, mediaId: string, image: EncodedImage): Promise<void> {
  for (const variant of IMAGE_VARIANTS) {
    const filePath = getImagePath(config, mediaId, variant);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, image[variant], { flush: true });
  }
}

/** Returns the JPEG file of a stored image. Checks no access. */
export function readImageFile(config: MediaConfig, mediaId: string, variant: ImageVariant): Promise<Buffer> {
  return readFile(getImagePath(config, mediaId, variant));
}

export async function deleteImageFiles(config: MediaConfig, mediaId: string): Promise<void> {
  for (const variant of IMAGE_VARIANTS) await rm(getImagePath(config, mediaId, variant), { force: true });
}
