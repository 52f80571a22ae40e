import { Id } from './fields';
import { API_PREFIX } from './route';
import { type } from './schema';

/** The longest side and the size of a stored image. The app compresses to the same limits before it uploads. */
export const MAX_IMAGE_SIDE = 1600;
export const MAX_IMAGE_BYTES = 1_000_000;

/** What the server accepts and scales down, for clients that do not compress. */
export const MAX_UPLOAD_BYTES = 10_000_000;
export const MAX_UPLOAD_SIDE = 16_000;
export const MAX_UPLOAD_PIXEL_COUNT = 25_000_000;

export const MEDIA_ERRORS = { UNSUPPORTED_IMAGE: 415, DAMAGED_IMAGE: 400, IMAGE_TOO_LARGE: 413 } as const;

/** POST the bytes of a JPEG, PNG or WebP file to this path. The response is an Image. */
export const MEDIA_PATH = `${API_PREFIX}/media`;

/** A stored image. Its URLs are paths on the server, and need the session token while the image is private. */
export const Image = type({ id: Id, url: 'string', thumbnailUrl: 'string', width: 'number', height: 'number' });
export type Image = typeof Image.infer;
