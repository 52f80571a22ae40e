import { MEDIA_PATH, type Image } from '@wind-band/contract/media';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { Media } from '../../database/schema';

/** The Image of the current row of `media`, for a query that joins that table. */
export function buildImageJson(): RawBuilder<Image> {
  return sql`json_build_object(
    'id', media.id,
    'url', ${sql.lit(`${MEDIA_PATH}/`)} || media.id || '/full.jpg',
    'thumbnailUrl', ${sql.lit(`${MEDIA_PATH}/`)} || media.id || '/thumbnail.jpg',
    'width', media.width,
    'height', media.height
  )`;
}

/** The Image that a column refers to, as in `selectImage('concert.flyerMediaId').as('flyer')`. */
export function selectImage(mediaIdColumn: string): RawBuilder<Image | null> {
  return sql`(select ${buildImageJson()} from media where media.id = ${sql.ref(mediaIdColumn)})`;
}

export async function insertMedia(database: Database, media: Insertable<Media>): Promise<Image> {
  const { image } = await database
    .insertInto('media')
    .values(media)
    .returning(buildImageJson().as('image'))
    .executeTakeFirstOrThrow();
  return image;
}

export async function hasMedia(database: Database, mediaId: string, condition: RawBuilder<boolean>): Promise<boolean> {
  const row = await database
    .selectFrom('media')
    .select('id')
    .where('id', '=', mediaId)
    .where(condition)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns those of `mediaIds` that `ownerId` uploaded, and keeps them from being deleted during the transaction. */
export async function lockOwnedMediaIds(transaction: Database, ownerId: string, mediaIds: string[]): Promise<string[]> {
  const rows = await transaction
    .selectFrom('media')
    .select('id')
    .where('id', '=', matchAnyId(mediaIds))
    .where('ownerId', '=', ownerId)
    .forKeyShare()
    .execute();
  return rows.map((row) => row.id);
}
