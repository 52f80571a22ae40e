import type { Image } from '@wind-band/contract/media';
import { sql } from 'kysely';
import type { RequestContext, ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { findRequestUser } from '../../http/authentication';
import { encodeImage } from './encode-image';
import { writeImageFiles, type MediaConfig } from './files';
import { hasMedia, insertMedia, lockOwnedMediaIds } from './queries';
import { isMediaSharedWith, isPublicMedia } from './visibility';

interface StorageContext extends Pick<ServerContext, 'database' | 'clock'> {
  config: MediaConfig;
}

/** Re-encodes and stores a JPEG, PNG or WebP file. The clean-up job deletes it unless a row comes to refer to it. */
export async function storeImage(context: StorageContext, ownerId: string, content: Buffer): Promise<Image> {
  const encodedImage = await encodeImage(content);
  const { width, height } = encodedImage;
  // The row comes first, so that the clean-up job also finds the files of an interrupted write.
  const image = await insertMedia(context.database, {
    ownerId,
    width,
    height,
    createdAt: context.clock.getCurrentTime(),
  });
  await writeImageFiles(context.config, image.id, encodedImage);
  return image;
}

/**
 * Throws FORBIDDEN unless `userId` uploaded each of `mediaIds`. Nulls are skipped, and so are `attachedMediaIds`,
 * the images that the record being edited already has.
 */
export async function requireOwnImages(
  transaction: Database,
  userId: string,
  mediaIds: (string | null)[],
  attachedMediaIds: (string | null)[] = [],
): Promise<void> {
  const newIds = mediaIds.filter((id) => id !== null).filter((id) => !attachedMediaIds.includes(id));
  if (newIds.length === 0) return;

  const ownedIds = await lockOwnedMediaIds(transaction, userId, newIds);
  const foreignId = newIds.find((id) => !ownedIds.includes(id));
  if (foreignId !== undefined) throw new ApiError('FORBIDDEN', `mediaId=${foreignId} is not an upload of the caller`);
}

/** Throws NOT_FOUND unless the image is public, is shared with the caller, or the caller is an editor. */
export async function requireReadableImage(context: RequestContext, mediaId: string): Promise<{ isPublic: boolean }> {
  if (await hasMedia(context.database, mediaId, isPublicMedia())) return { isPublic: true };

  const user = await findRequestUser(context);
  if (user !== null) {
    const isReadable = user.isEditor ? sql<boolean>`true` : isMediaSharedWith(user.id);
    if (await hasMedia(context.database, mediaId, isReadable)) return { isPublic: false };
  }
  throw new ApiError('NOT_FOUND', `mediaId=${mediaId} does not exist or is private`);
}
