import { forAnyone, forEditor, forUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { listVisibleArticles } from './queries';
import {
  deleteRepresentedArticle,
  getPublishedArticle,
  getRepresentedArticle,
  getVisibleArticle,
  listRepresentedArticles,
  saveArticle,
} from './service';

export const articlesRoutes = {
  list: forAnyone.articles.list.handler(({ context, input }) => listVisibleArticles(context.database, input)),
  get: forAnyone.articles.get.handler(({ context, input }) => getVisibleArticle(context, input.articleId)),
  listForRepresentative: forUser.articles.listForRepresentative.handler(({ context, input }) =>
    listRepresentedArticles(context, input),
  ),
  getForRepresentative: forUser.articles.getForRepresentative.handler(({ context, input }) =>
    getRepresentedArticle(context, input.articleId),
  ),
  save: forUnsuspendedUser.articles.save.handler(({ context, input }) => saveArticle(context, input)),
  delete: forUser.articles.delete.handler(({ context, input }) => deleteRepresentedArticle(context, input.articleId)),
  getForEditor: forEditor.articles.getForEditor.handler(({ context, input }) =>
    getPublishedArticle(context, input.articleId),
  ),
};
