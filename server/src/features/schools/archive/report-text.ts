import type { CompetitionReport } from './import-archive';
import type { MatchedRow } from './row-matching';

const MAX_PRINTED_CANDIDATE_COUNT = 3;

const SKIP_REASONS: Partial<Record<CompetitionReport['status'], string>> = {
  edited: 'an editor has changed or deleted it',
  duplicate: 'another competition already has these results',
};

function formatUnmatchedRow({ lineNumber, performance, group, candidates }: MatchedRow): string {
  const cause = group.schoolCodes.length > 0 ? 'has an unknown school code' : 'is not matched';
  const names = candidates
    .slice(0, MAX_PRINTED_CANDIDATE_COUNT)
    .map(({ name, schoolCode, prefecture }) => `${name} (${schoolCode ?? prefecture})`);
  return `line ${lineNumber}: ${performance.groupName} ${cause}${names.length > 0 ? `; candidates: ${names.join(', ')}` : ''}`;
}

/** Returns one line for a skipped competition, or one for each row that was left out. */
export function formatOmissions({ competition, status, unmatchedRows }: CompetitionReport): string[] {
  const skipReason = SKIP_REASONS[status];
  if (skipReason === undefined) return unmatchedRows.map(formatUnmatchedRow);

  const { year, fields, rows } = competition;
  return [`line ${rows[0]?.lineNumber}: skipped ${year} ${fields.name} ${fields.division}: ${skipReason}`];
}

export function formatSummary(reports: CompetitionReport[]): string {
  const countStatus = (status: CompetitionReport['status']): number =>
    reports.filter((report) => report.status === status).length;
  const processed = reports.filter((report) => SKIP_REASONS[report.status] === undefined);
  const rowCount = processed.flatMap((report) => report.competition.rows).length;
  const unmatchedCount = processed.flatMap((report) => report.unmatchedRows).length;
  return (
    `Matched ${rowCount - unmatchedCount} of ${rowCount} rows. Competitions: ${countStatus('created')} created, ` +
    `${countStatus('updated')} updated, ${countStatus('unchanged')} unchanged, ${reports.length - processed.length} skipped.`
  );
}
