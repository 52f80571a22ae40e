import type {
  Article,
  ArticleListInput,
  ArticleSaveInput,
  ArticleSummary,
  ArticleVisibility,
} from '@wind-band/contract/articles';
import type { Page } from '@wind-band/contract/fields';
import type { ServerContext, UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { requireGroupRepresentative } from '../group-representatives/access';
import { requireOwnImages } from '../media/service';
import {
  deleteArticle,
  findArticle,
  insertArticle,
  listAllArticles,
  replaceArticlePhotos,
  updateArticle,
} from './queries';
import { hideArticleForReview, isReviewRequired } from './review';
import { requireRetry } from './stale-save';

const SAVES_PER_USER: RateLimit = { name: 'article_saves_per_user', maxCount: 60, windowSeconds: HOUR_SECONDS };

async function getArticle(database: Database, articleId: string): Promise<Article> {
  const article = await findArticle(database, articleId);
  if (article === undefined) throw new ApiError('NOT_FOUND', `articleId=${articleId} does not exist`);
  return article;
}

/** Includes a hidden article. */
export async function getPublishedArticle({ database }: ServerContext, articleId: string): Promise<Article> {
  const article = await findArticle(database, articleId);
  if (article?.status !== 'published') throw new ApiError('NOT_FOUND', `articleId=${articleId} is not published`);
  return article;
}

export async function getVisibleArticle(context: ServerContext, articleId: string): Promise<Article> {
  const article = await getPublishedArticle(context, articleId);
  if (article.isHidden) throw new ApiError('NOT_FOUND', `articleId=${articleId} is not published`);
  return article;
}

export async function listRepresentedArticles(
  { database, user }: UserContext,
  input: ArticleListInput,
): Promise<Page<ArticleSummary>> {
  await requireGroupRepresentative(database, user.id, input.groupId);
  return listAllArticles(database, input);
}

export async function getRepresentedArticle({ database, user }: UserContext, articleId: string): Promise<Article> {
  const article = await getArticle(database, articleId);
  await requireGroupRepresentative(database, user.id, article.group.id);
  return article;
}

/** A save of an outdated revision fails, unless it is a retry: one whose content is already stored. */
export async function saveArticle(
  { database, clock, rateLimiter, user }: UserContext,
  input: ArticleSaveInput,
): Promise<ArticleVisibility> {
  const { articleId, expectedRevision, groupId, ...content } = input;
  await requireGroupRepresentative(database, user.id, groupId);
  await rateLimiter.consume(SAVES_PER_USER, user.id);
  const needsReview = await isReviewRequired(database, input);

  return database.transaction().execute(async (transaction) => {
    const updatedAt = clock.getCurrentTime();
    const isWritten =
      expectedRevision === 0
        ? await insertArticle(transaction, input, { authorId: user.id, updatedAt })
        : await updateArticle(transaction, input, updatedAt);
    if (isWritten && needsReview) await hideArticleForReview(transaction, articleId, updatedAt);

    const article = await getArticle(transaction, articleId);
    if (article.group.id !== groupId) {
      throw new ApiError('FORBIDDEN', `articleId=${articleId} does not belong to groupId=${groupId}`);
    }

    const attachedPhotoIds = article.photos.map((photo) => photo.id);
    if (isWritten) {
      await requireOwnImages(transaction, user.id, content.photoIds, attachedPhotoIds);
      await replaceArticlePhotos(transaction, articleId, content.photoIds);
    } else {
      requireRetry({ ...article, photoIds: attachedPhotoIds }, content, expectedRevision);
    }
    return article;
  });
}

export async function deleteRepresentedArticle(context: UserContext, articleId: string): Promise<void> {
  const article = await getRepresentedArticle(context, articleId);
  await deleteArticle(context.database, article.id);
}
