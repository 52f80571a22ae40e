import { randomUUID } from 'node:crypto';
import type { FieldChange, PerformanceChange } from '@wind-band/contract/competitions';
import { normalizeDivision } from '@wind-band/contract/division';
import { getTokyoDayStart } from '@wind-band/contract/tokyo-time';
import type { Database } from '../../../database/connection';
import type { PerformanceRow } from '../../competitions/changes';
import { inferGroupType, replacePerformances } from '../../competitions/performance-queries';
import { upsertCompetition, type StoredCompetition } from '../../competitions/queries';
import { insertRevision } from '../../competitions/revision-queries';
import { markGroupsActive } from '../../groups/queries';
import { replacePiecePerformances } from '../../pieces/index-queries';
import { ensureSchoolGroups } from '../school-groups';
import type { ArchiveCompetition } from './archive-competitions';
import { upsertArchiveImport } from './archive-queries';

interface ArchiveRevision {
  competition: ArchiveCompetition;
  stored: StoredCompetition | undefined;
  rows: PerformanceRow[];
  fieldChanges: FieldChange[];
  performanceChanges: PerformanceChange[];
  createdAt: Date;
}

/** Publishes an archive competition without a push and without marking it as corrected. */
export async function writeArchiveRevision(
  transaction: Database,
  { competition: { key, year, hasDate, fields }, stored, rows, ...changes }: ArchiveRevision,
): Promise<void> {
  const competitionId = stored?.id ?? randomUUID();
  const revision = (stored?.revision ?? 0) + 1;
  const groupIds = rows.flatMap((row) => row.groupIds);

  await ensureSchoolGroups(transaction, groupIds);
  await upsertCompetition(transaction, {
    ...fields,
    id: competitionId,
    year,
    hasDate,
    normalizedDivision: normalizeDivision(fields.division),
    groupType: await inferGroupType(transaction, fields.division, groupIds),
    status: 'published',
    revision,
    performanceCount: rows.length,
    isAwaitingResults: false,
    // The time of the import would list the competition under today, and first in the editor console.
    publishedAt: null,
    updatedAt: getTokyoDayStart(fields.date),
  });
  await replacePerformances(transaction, competitionId, rows);
  await replacePiecePerformances(transaction, { ...fields, status: 'published' }, rows);
  await insertRevision(transaction, { ...changes, competitionId, revision, status: 'published', editorId: null });
  await markGroupsActive(transaction, groupIds);
  await upsertArchiveImport(transaction, { competitionKey: key, competitionId, revision });
}
