import type { Article, ArticleListInput, ArticleSaveInput, ArticleSummary } from '@wind-band/contract/articles';
import type { Page } from '@wind-band/contract/fields';
import type { ServerContext, UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { requireGroupRepresentative } from '../group-representatives/access';
import { requireOwnImages } from '../media/service';
import { deleteArticle, findArticle, listAllArticles, replaceArticlePhotos, upsertArticle } from './queries';

export async function getVisibleArticle({ database }: ServerContext, articleId: string): Promise<Article> {
  const article = await findArticle(database, articleId);
  if (article?.status !== 'published' || article.isHidden) {
    throw new ApiError('NOT_FOUND', `articleId=${articleId} is not published`);
  }
  return article;
}

/** Includes a hidden or unpublished article, so that unpublishing does not keep a report from being reviewed. */
export async function getArticleForEditor({ database }: ServerContext, articleId: string): Promise<Article> {
  const article = await findArticle(database, articleId);
  if (!article?.publishedAt) throw new ApiError('NOT_FOUND', `articleId=${articleId} has never been published`);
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
  const article = await findArticle(database, articleId);
  if (article === undefined) throw new ApiError('NOT_FOUND', `articleId=${articleId} does not exist`);
  await requireGroupRepresentative(database, user.id, article.group.id);
  return article;
}

export async function saveArticle({ database, clock, user }: UserContext, input: ArticleSaveInput): Promise<void> {
  const { articleId, groupId, photoIds } = input;
  await requireGroupRepresentative(database, user.id, groupId);

  await database.transaction().execute(async (transaction) => {
    const isSaved = await upsertArticle(transaction, input, { authorId: user.id, updatedAt: clock.getCurrentTime() });
    if (!isSaved) throw new ApiError('FORBIDDEN', `articleId=${articleId} does not belong to groupId=${groupId}`);

    const attachedPhotoIds = (await findArticle(transaction, articleId))?.photos.map((photo) => photo.id);
    await requireOwnImages(transaction, user.id, photoIds, attachedPhotoIds);
    await replaceArticlePhotos(transaction, articleId, photoIds);
  });
}

export async function deleteRepresentedArticle(context: UserContext, articleId: string): Promise<void> {
  const article = await getRepresentedArticle(context, articleId);
  await deleteArticle(context.database, article.id);
}
