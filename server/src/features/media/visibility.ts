import { sql, type RawBuilder } from 'kysely';

// A proof photo stays private even if its uploader also attaches it to a flyer or an article.
const IS_PROOF_PHOTO = sql`exists (select from representative_application where proof_id = media.id)`;

/**
 * True for a row of `media` that something published refers to. It is derived on every read, so no write can forget
 * to make an image private again. An image of a table that is not listed here is never public.
 */
export function isPublicMedia(): RawBuilder<boolean> {
  return sql`(not ${IS_PROOF_PHOTO} and (
    exists (select from concert where concert.flyer_media_id = media.id and concert.status = 'published')
    or exists (
      select from article_photo join article on article.id = article_photo.article_id
      where article_photo.media_id = media.id and article.status = 'published' and not article.is_hidden
    )
  ))`;
}

/**
 * True for a row of `media` that `userId` uploaded, that is the flyer of a concert they organize, or that is in an
 * article of a group they represent.
 */
export function isMediaSharedWith(userId: string): RawBuilder<boolean> {
  return sql`(media.owner_id = ${userId} or not ${IS_PROOF_PHOTO} and (
    exists (select from concert where concert.flyer_media_id = media.id and concert.organizer_id = ${userId})
    or exists (
      select from article_photo
      join article on article.id = article_photo.article_id
      join representative_application as application on application.group_id = article.group_id
      where article_photo.media_id = media.id and application.user_id = ${userId} and application.status = 'approved'
    )
  ))`;
}
