import { sql, type RawBuilder } from 'kysely';

/**
 * True for a row of `media` that something published refers to. It is derived on every read, so no write can forget
 * to make an image private again. An image of a table that is not listed here is never public.
 */
export function isPublicMedia(): RawBuilder<boolean> {
  return sql`(
    exists (select from concert where concert.flyer_media_id = media.id and concert.status = 'published')
  )`;
}
