import { randomUUID } from 'node:crypto';
import type { ArticleSaveInput } from '@wind-band/contract/articles';
import { buildRichText } from '@wind-band/contract/rich-text';
import { toJsonb } from '@wind-band/server/database/column-types';
import type { Article } from '@wind-band/server/database/schema';
import type { Insertable } from 'kysely';
import type { TestServer } from '../server/test-server';
import type { TestUser } from './users';

type ArticleValues = Partial<Insertable<Article>> & { groupId: string; authorId: string; text?: string };

export function buildArticleInput(values: Partial<ArticleSaveInput> & { groupId: string }): ArticleSaveInput {
  return {
    articleId: randomUUID(),
    expectedRevision: 0,
    kind: 'activity',
    title: '夏合宿の報告',
    body: buildRichText('三日間の合宿を行いました。'),
    photoIds: [],
    status: 'published',
    ...values,
  };
}

/** Saves through the API. Returns the input that saves the article again. */
export async function saveArticle(author: TestUser & { groupId: string }, values: Partial<ArticleSaveInput> = {}) {
  const input = buildArticleInput({ groupId: author.groupId, ...values });
  await author.client.articles.save(input);
  return { ...input, expectedRevision: input.expectedRevision + 1 };
}

/** Stores a published activity article whose body is `text`. */
export function createArticle(server: TestServer, { text = '三日間の合宿を行いました。', ...values }: ArticleValues) {
  return server.database
    .insertInto('article')
    .values({
      kind: 'activity',
      title: '夏合宿の報告',
      body: toJsonb(buildRichText(text)),
      excerpt: text,
      status: 'published',
      publishedAt: values.status === 'draft' ? null : server.clock.getCurrentTime(),
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
