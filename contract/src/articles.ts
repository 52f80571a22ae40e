import { oc } from '@orpc/contract';
import { Cursor, Id, NoContent, Revision, Text, Timestamp } from './fields';
import { Image } from './media';
import { Author } from './moderation';
import { RichText, RichTextInput } from './rich-text';
import { type } from './schema';

export const MAX_ARTICLE_TITLE_LENGTH = 100;
export const MAX_ARTICLE_PHOTO_COUNT = 5;

/** A post is an article, a column or a group's profile. */
export const ARTICLES_ERRORS = { STALE_POST: 409 } as const;

export const ARTICLE_KINDS = ['intro', 'activity', 'recruitment'] as const;
export const ArticleKind = type.enumerated(...ARTICLE_KINDS);
export type ArticleKind = typeof ArticleKind.infer;

export const ArticleStatus = type("'draft' | 'published'");
export type ArticleStatus = typeof ArticleStatus.infer;

export const ArticleTitle = Text.to(`1 <= string <= ${MAX_ARTICLE_TITLE_LENGTH}`);

export const ArticleSummary = type({
  id: Id,
  group: { id: Id, name: 'string' },
  author: Author,
  kind: ArticleKind,
  title: 'string',
  excerpt: 'string',
  photos: Image.array(),
  status: ArticleStatus,
  /** Set by an editor or the filter. A hidden article stays hidden whatever its representatives save. */
  isHidden: 'boolean',
  /** True if the filter hid the article and no editor has decided on it yet. */
  isInReview: 'boolean',
  /** The time of the first publication. */
  publishedAt: Timestamp.or('null'),
  updatedAt: Timestamp,
});
export type ArticleSummary = typeof ArticleSummary.infer;

export const Article = ArticleSummary.merge({ body: RichText, revision: 'number' });
export type Article = typeof Article.infer;

export const ArticleSaveInput = type({
  /** Chosen by the client for a new article, so that a retried request cannot create a second one. */
  articleId: Id,
  /** The revision that the form was opened with, or 0 for a new article. */
  expectedRevision: Revision,
  groupId: Id,
  kind: ArticleKind,
  title: ArticleTitle,
  body: RichTextInput,
  photoIds: Id.array().atMostLength(MAX_ARTICLE_PHOTO_COUNT),
  status: ArticleStatus,
});
export type ArticleSaveInput = typeof ArticleSaveInput.infer;

const ArticleVisibility = ArticleSummary.pick('status', 'isHidden', 'isInReview');
export type ArticleVisibility = typeof ArticleVisibility.infer;

export const ArticleListInput = type({ groupId: Id, 'kind?': ArticleKind, 'cursor?': Cursor });
export type ArticleListInput = typeof ArticleListInput.infer;

const ArticleReference = type({ articleId: Id });
const ArticlePage = type({ items: ArticleSummary.array(), nextCursor: 'string | null' });

export const articlesContract = {
  list: oc
    .route({ method: 'GET', path: '/public/groups/{groupId}/articles' })
    .input(ArticleListInput)
    .output(ArticlePage),
  get: oc.route({ method: 'GET', path: '/public/articles/{articleId}' }).input(ArticleReference).output(Article),
  listForRepresentative: oc
    .route({ method: 'GET', path: '/me/groups/{groupId}/articles' })
    .input(ArticleListInput.omit('kind'))
    .output(ArticlePage),
  getForRepresentative: oc
    .route({ method: 'GET', path: '/me/articles/{articleId}' })
    .input(ArticleReference)
    .output(Article),
  save: oc.route({ method: 'PUT', path: '/me/articles/{articleId}' }).input(ArticleSaveInput).output(ArticleVisibility),
  delete: oc.route({ method: 'DELETE', path: '/me/articles/{articleId}' }).input(ArticleReference).output(NoContent),
  getForEditor: oc
    .route({ method: 'GET', path: '/editor/articles/{articleId}' })
    .input(ArticleReference)
    .output(Article),
};
