import type { Page } from '@wind-band/contract/fields';
import type { QueuedContribution } from '@wind-band/contract/review-queue';
import { getTokyoDayStart } from '@wind-band/contract/tokyo-time';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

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
  const { rows } = await sql<Row>`
    with pending as (
      select id, kind, title, competition_id, user_id, payload, source_image_id, created_at,
        coalesce(competition_id, id) as section_id,
        min(created_at) over (partition by coalesce(competition_id, id)) as section_created_at,
        case
          when competition_id is null then payload #>> '{reportedCompetition,date}' = ${today}
          else (
            select date = ${today} or published_at >= ${getTokyoDayStart(today)}
            from competition where competition.id = competition_id
          )
        end is true as is_today
      from contribution
      where status = 'pending' and kind != 'flyer'
    )
    select id, kind, title, competition_id, created_at, section_id, section_created_at, is_today,
      (select display_name from app_user where app_user.id = user_id) as submitter_name,
      jsonb_array_length(payload #> '{changes,edits}') as edit_count,
      source_image_id is not null as has_photo
    from pending
    where ${isAboveCursor([sql`not is_today`, 'sectionCreatedAt', 'sectionId', 'createdAt', 'id'], cursor)}
    order by not is_today, section_created_at, section_id, created_at, id
    limit ${PAGE_QUERY_LIMIT}`.execute(database);
  return buildPage(rows, (row) => [!row.isToday, row.sectionCreatedAt, row.sectionId, row.createdAt, row.id]);
}
