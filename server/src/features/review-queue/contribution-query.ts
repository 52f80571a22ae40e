import type { Page } from '@wind-band/contract/fields';
import type { QueuedContribution } from '@wind-band/contract/review-queue';
import { getTokyoDayStart } from '@wind-band/contract/tokyo-time';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

const SORT_KEYS = [sql`not is_today`, sql`section_created_at`, sql`section_id`, sql`created_at`, sql`id`];

type Row = QueuedContribution & { sectionId: string; sectionCreatedAt: string };

/**
 * Lists the pending results and programs in one section per competition: today's competitions first, then by each
 * section's oldest contribution. A report of an unlisted competition is a section of its own.
 */
export async function listQueuedContributions(
  database: Database,
  today: string,
  cursor: string | undefined,
): Promise<Page<QueuedContribution>> {
  // "materialized" computes is_today once per row. Payloads are large, so edits are counted only for the page.
  const { rows } = await sql<Row>`
    with pending as materialized (
      select id, created_at,
        coalesce(competition_id, id) as section_id,
        min(created_at) over (partition by coalesce(competition_id, id)) as section_created_at,
        case
          when competition_id is null then payload #>> '{reportedCompetition,date}' = ${today}
          else competition_id in (
            select id from competition
            where status = 'published' and (date = ${today} or published_at >= ${getTokyoDayStart(today)})
          )
        end as is_today
      from contribution
      where status = 'pending' and kind != 'flyer'
    ), page as (
      select * from pending
      where ${isAboveCursor(SORT_KEYS, cursor)}
      order by ${sql.join(SORT_KEYS)}
      limit ${PAGE_QUERY_LIMIT}
    )
    select page.*, kind, title, competition_id,
      (select display_name from app_user where app_user.id = user_id) as submitter_name,
      jsonb_array_length(payload #> '{changes,edits}') as edit_count,
      source_image_id is not null as has_photo
    from page join contribution using (id, created_at)
    order by ${sql.join(SORT_KEYS)}`.execute(database);
  return buildPage(rows, (row) => [!row.isToday, row.sectionCreatedAt, row.sectionId, row.createdAt, row.id]);
}
