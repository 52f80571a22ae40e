import { Text } from './fields';
import { type } from './schema';

export const MAX_ARTICLE_TITLE_LENGTH = 100;

export const ARTICLES_ERRORS = {} as const;

export const ArticleStatus = type("'draft' | 'published'");
export type ArticleStatus = typeof ArticleStatus.infer;

export const ArticleTitle = Text.to(`1 <= string <= ${MAX_ARTICLE_TITLE_LENGTH}`);

export const articlesContract = {};
