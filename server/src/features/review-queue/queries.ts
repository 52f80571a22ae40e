import type { Page } from '@wind-band/contract/fields';
import type { QueueCounts, QueueItem, QueueListInput, QueueName } from '@wind-band/contract/review-queue';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

interface PendingRow {
  id: string;
  title: string;
  userId: string | null;
  createdAt: string;
}

const PENDING_ROWS: Record<QueueName, RawBuilder<PendingRow>> = {
  contributions: sql`(
    select id, title, user_id, created_at from contribution where status = 'pending' and kind != 'flyer'
  )`,
  concerts: sql`(
    select id, title, submitted_by as user_id, created_at from concert where status = 'submitted'
  )`,
  applications: sql`(
    select application.id, coalesce(band_group.name, new_group ->> 'name') as title, user_id, application.created_at
    from representative_application as application
    left join band_group on band_group.id = group_id
    where application.status = 'pending'
  )`,
  // A decision closes every report of a post, so its oldest report represents them all.
  // An article that returned to draft is private, so its reports wait until it is published again.
  reports: sql`(
    select distinct on (support_message_id, article_id)
      report.id, coalesce(support_message.body, article.title) as title, reporter_id as user_id, report.created_at
    from content_report as report
    left join support_message on support_message.id = support_message_id
    left join article on article.id = article_id
    where report.status = 'open' and article.status is distinct from 'draft'
    order by support_message_id, article_id, report.created_at, report.id
  )`,
  claims: sql`(
    select claim.id, concert.title, claim.user_id, claim.created_at
    from concert_claim as claim
    join concert on concert.id = claim.concert_id
    where claim.status = 'pending'
  )`,
};

function countPendingRows(queue: QueueName): RawBuilder<number> {
  return sql`(select count(*) from ${PENDING_ROWS[queue]} as pending)`;
}

export function getQueueCounts(database: Database): Promise<QueueCounts> {
  return database
    .selectNoFrom([
      countPendingRows('contributions').as('contributions'),
      countPendingRows('concerts').as('concerts'),
      countPendingRows('applications').as('applications'),
      countPendingRows('reports').as('reports'),
      countPendingRows('claims').as('claims'),
    ])
    .executeTakeFirstOrThrow();
}

/** Lists the oldest first. */
export async function listQueueItems(database: Database, { queue, cursor }: QueueListInput): Promise<Page<QueueItem>> {
  const rows = await database
    .selectFrom(PENDING_ROWS[queue].as('pending'))
    .leftJoin('appUser', 'appUser.id', 'pending.userId')
    .select(['pending.id', 'pending.title', 'pending.createdAt', 'appUser.displayName as submitterName'])
    .where(isAboveCursor(['pending.createdAt', 'pending.id'], cursor))
    .orderBy('pending.createdAt')
    .orderBy('pending.id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.createdAt, row.id]);
}
