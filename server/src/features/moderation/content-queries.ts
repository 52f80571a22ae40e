import type { Page } from '@wind-band/contract/fields';
import type {
  ContentKind,
  ContentListInput,
  ContentReference,
  ContentStatusInput,
  ModeratedContent,
} from '@wind-band/contract/moderation';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { DB } from '../../database/schema';

// Both kinds in one shape. A draft article is private to its group's representatives, so it is left out.
const CONTENT_SOURCES = {
  supportMessage: sql<ModeratedContent>`(
    select 'supportMessage' as kind, support_message.id, body as text, status, support_message.created_at as posted_at,
      user_id as author_id, app_user.display_name as author_name, band_group.name as group_name, 1 as revision
    from support_message
    join app_user on app_user.id = user_id
    join band_group on band_group.id = group_id)`,
  article: sql<ModeratedContent>`(
    select 'article' as kind, article.id, title as text, case when is_hidden then 'hidden' else 'visible' end as status,
      published_at as posted_at, author_id, app_user.display_name as author_name, band_group.name as group_name,
      article.revision
    from article
    join app_user on app_user.id = author_id
    join band_group on band_group.id = group_id
    where article.status = 'published')`,
};

function selectContent(
  database: Database,
  kind: ContentKind,
): SelectQueryBuilder<DB & { content: ModeratedContent }, 'content', ModeratedContent> {
  return database.selectFrom(CONTENT_SOURCES[kind].as('content')).selectAll();
}

export function findContent(database: Database, { kind, id }: ContentReference): Promise<ModeratedContent | undefined> {
  return selectContent(database, kind).where('id', '=', id).executeTakeFirst();
}

export async function listContent(
  database: Database,
  { kind, status, userId, cursor }: ContentListInput,
): Promise<Page<ModeratedContent>> {
  let query = selectContent(database, kind).where(isBelowCursor(['postedAt', 'id'], cursor));
  if (status !== undefined) query = query.where('status', '=', status);
  if (userId !== undefined) query = query.where('authorId', '=', userId);

  const rows = await query.orderBy('postedAt', 'desc').orderBy('id', 'desc').limit(PAGE_QUERY_LIMIT).execute();
  return buildPage(rows, (row) => [row.postedAt, row.id]);
}

/** Returns false if the content does not exist. */
export async function updateContentStatus(
  database: Database,
  { kind, id, status }: ContentStatusInput,
): Promise<boolean> {
  const isHidden = status === 'hidden';
  const result =
    kind === 'article'
      ? await database.updateTable('article').set({ isHidden }).where('id', '=', id).executeTakeFirst()
      : await database.updateTable('supportMessage').set({ status }).where('id', '=', id).executeTakeFirst();
  return result.numUpdatedRows > 0;
}
