import type { Article, ArticleListInput, ArticleSaveInput, ArticleSummary } from '@wind-band/contract/articles';
import type { Page } from '@wind-band/contract/fields';
import type { Image } from '@wind-band/contract/media';
import { getPlainText, type RichText } from '@wind-band/contract/rich-text';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { DB } from '../../database/schema';
import { buildImageJson } from '../media/queries';
import { truncateText } from '../notifications/truncate-text';

const MAX_EXCERPT_LENGTH = 120;

function selectArticles(
  database: Database,
): SelectQueryBuilder<DB, 'article' | 'appUser' | 'bandGroup', ArticleSummary> {
  return database
    .selectFrom('article')
    .innerJoin('appUser', 'appUser.id', 'article.authorId')
    .innerJoin('bandGroup', 'bandGroup.id', 'article.groupId')
    .select(['article.id', 'kind', 'title', 'excerpt', 'status', 'isHidden', 'publishedAt', 'updatedAt'])
    .select((builder) => [
      jsonBuildObject({ id: builder.ref('groupId'), name: builder.ref('name') }).as('group'),
      jsonBuildObject({ id: builder.ref('authorId'), displayName: builder.ref('displayName') }).as('author'),
      sql<boolean>`is_hidden and exists (
        select from content_report where article_id = article.id and reason = 'blocked_word' and status = 'open'
      )`.as('isInReview'),
      sql<Image[]>`(
        select coalesce(json_agg(${buildImageJson()} order by position), '[]')
        from article_photo join media on media.id = media_id
        where article_id = article.id
      )`.as('photos'),
    ]);
}

export async function listVisibleArticles(
  database: Database,
  { groupId, kind, cursor }: ArticleListInput,
): Promise<Page<ArticleSummary>> {
  let query = selectArticles(database)
    .where('groupId', '=', groupId)
    .where('status', '=', 'published')
    .where('isHidden', '=', false);
  if (kind !== undefined) query = query.where('kind', '=', kind);

  const articles = await query
    .where(isBelowCursor(['publishedAt', 'article.id'], cursor))
    .orderBy('publishedAt', 'desc')
    .orderBy('article.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .$narrowType<{ publishedAt: string }>()
    .execute();
  return buildPage(articles, (article) => [article.publishedAt, article.id]);
}

/** Includes drafts and hidden articles. */
export async function listAllArticles(
  database: Database,
  { groupId, cursor }: ArticleListInput,
): Promise<Page<ArticleSummary>> {
  const articles = await selectArticles(database)
    .where('groupId', '=', groupId)
    .where(isBelowCursor(['updatedAt', 'article.id'], cursor))
    .orderBy('updatedAt', 'desc')
    .orderBy('article.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(articles, (article) => [article.updatedAt, article.id]);
}

export function findArticle(database: Database, articleId: string): Promise<Article | undefined> {
  return selectArticles(database)
    .select((builder) => ['revision', builder.ref('body').$castTo<RichText>().as('body')])
    .where('article.id', '=', articleId)
    .executeTakeFirst();
}

type ArticleFields = Omit<ArticleSaveInput, 'photoIds'>;

function buildExcerpt(body: RichText): string {
  return truncateText(getPlainText(body).trim(), MAX_EXCERPT_LENGTH);
}

/** Returns false if `articleId` exists. */
export async function insertArticle(
  database: Database,
  { articleId, groupId, kind, title, body, status }: Omit<ArticleFields, 'expectedRevision'>,
  { authorId, updatedAt }: { authorId: string; updatedAt: Date },
): Promise<boolean> {
  const content = { kind, title, body: toJsonb(body), excerpt: buildExcerpt(body), status, updatedAt };
  const result = await database
    .insertInto('article')
    .values({ ...content, id: articleId, groupId, authorId, publishedAt: status === 'published' ? updatedAt : null })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Keeps the time of the first publication. Returns false unless the group has this article at `expectedRevision`. */
export async function updateArticle(
  database: Database,
  { articleId, expectedRevision, groupId, kind, title, body, status }: ArticleFields,
  updatedAt: Date,
): Promise<boolean> {
  const result = await database
    .updateTable('article')
    .set({ kind, title, body: toJsonb(body), excerpt: buildExcerpt(body), status, updatedAt })
    .set('revision', expectedRevision + 1)
    .set('publishedAt', sql`coalesce(published_at, ${status === 'published' ? updatedAt : null})`)
    .where('id', '=', articleId)
    .where('groupId', '=', groupId)
    .where('revision', '=', expectedRevision)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export async function replaceArticlePhotos(
  transaction: Database,
  articleId: string,
  mediaIds: string[],
): Promise<void> {
  const photos = [...new Set(mediaIds)].map((mediaId, position) => ({ articleId, mediaId, position }));
  await transaction.deleteFrom('articlePhoto').where('articleId', '=', articleId).execute();
  if (photos.length > 0) await transaction.insertInto('articlePhoto').values(photos).execute();
}

export async function deleteArticle(database: Database, articleId: string): Promise<void> {
  await database.deleteFrom('article').where('id', '=', articleId).execute();
}
