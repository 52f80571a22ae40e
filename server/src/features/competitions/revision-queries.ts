import type {
  CompetitionRevision,
  CompetitionStatus,
  FieldChange,
  PerformanceChange,
} from '@wind-band/contract/competitions';
import type { Page } from '@wind-band/contract/fields';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

interface RevisionChanges {
  fieldChanges: FieldChange[];
  performanceChanges: PerformanceChange[];
}

interface NewRevision extends RevisionChanges {
  competitionId: string;
  revision: number;
  status: CompetitionStatus;
  /** Null for an archive import. */
  editorId: string | null;
  createdAt: Date;
}

export async function insertRevision(database: Database, revision: NewRevision): Promise<void> {
  await database
    .insertInto('competitionRevision')
    .values({
      ...revision,
      fieldChanges: toJsonb(revision.fieldChanges),
      performanceChanges: toJsonb(revision.performanceChanges),
    })
    .execute();
}

export async function listRevisions(
  database: Database,
  { competitionId, cursor }: { competitionId: string; cursor?: string },
): Promise<Page<CompetitionRevision>> {
  const rows = await database
    .selectFrom('competitionRevision')
    .leftJoin('appUser', 'appUser.id', 'competitionRevision.editorId')
    .select([
      'revision',
      'status',
      'displayName as editorName',
      'competitionRevision.createdAt',
      'fieldChanges',
      'performanceChanges',
    ])
    .$narrowType<RevisionChanges>()
    .where('competitionId', '=', competitionId)
    .where(isBelowCursor(['revision'], cursor))
    .orderBy('revision', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.revision]);
}
