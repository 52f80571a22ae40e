import type { ContentReference, ReportedContent } from '@wind-band/contract/moderation';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { ReportReason, ReportStatus } from '../../database/schema';

const CONTENT_COLUMNS = { supportMessage: 'supportMessageId', article: 'articleId' } as const;

/** Does nothing if the reporter already has an open report of this content. */
export async function insertReport(
  database: Database,
  { kind, id, ...report }: ContentReference & { reason: ReportReason; reporterId: string | null; createdAt: Date },
): Promise<void> {
  await database
    .insertInto('contentReport')
    .values({ ...report, [CONTENT_COLUMNS[kind]]: id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findReportTarget(database: Database, reportId: string): Promise<ContentReference | undefined> {
  return database
    .selectFrom('contentReport')
    .select([
      sql<ContentReference['kind']>`case when article_id is null then 'supportMessage' else 'article' end`.as('kind'),
      sql<string>`coalesce(support_message_id, article_id)`.as('id'),
    ])
    .where('id', '=', reportId)
    .executeTakeFirst();
}

export function countOpenReports(
  database: Database,
  { kind, id }: ContentReference,
): Promise<ReportedContent['openReasons']> {
  return database
    .selectFrom('contentReport')
    .select((builder) => ['reason', builder.fn.countAll<number>().as('reportCount')])
    .where(CONTENT_COLUMNS[kind], '=', id)
    .where('status', '=', 'open')
    .groupBy('reason')
    .orderBy('reason')
    .execute();
}

export async function closeOpenReports(
  database: Database,
  { kind, id }: ContentReference,
  status: ReportStatus,
): Promise<void> {
  await database
    .updateTable('contentReport')
    .set({ status })
    .where(CONTENT_COLUMNS[kind], '=', id)
    .where('status', '=', 'open')
    .execute();
}
