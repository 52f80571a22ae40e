import type { Article, ArticleSaveInput } from '@wind-band/contract/articles';
import { getPlainText } from '@wind-band/contract/rich-text';
import type { Database } from '../../database/connection';
import { updateContentStatus } from '../moderation/content-queries';
import { hasNewBlockedWord } from '../moderation/edited-text';
import { insertReport } from '../moderation/report-queries';
import { findArticle } from './queries';

function getArticleText({ title, body }: Pick<Article, 'title' | 'body'>): string {
  return `${title}\n${getPlainText(body)}`;
}

/** True if saving `input` would publish a blocked word that readers cannot see yet. */
export async function isReviewRequired(database: Database, input: ArticleSaveInput): Promise<boolean> {
  const stored = await findArticle(database, input.articleId);
  if (input.status === 'draft' || stored?.isHidden) return false;

  const publicText = stored?.status === 'published' ? getArticleText(stored) : '';
  return hasNewBlockedWord(database, getArticleText(input), publicText);
}

/** Hides the article and puts it in the review queue. */
export async function hideArticleForReview(transaction: Database, articleId: string, createdAt: Date): Promise<void> {
  const content = { kind: 'article', id: articleId } as const;
  await updateContentStatus(transaction, { ...content, status: 'hidden' });
  await insertReport(transaction, { ...content, reason: 'blocked_word', reporterId: null, createdAt });
}
