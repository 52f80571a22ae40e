import { CompetitionContributionKind, ReportedCompetition } from '@wind-band/contract/contributions';
import type { EditablePerformance } from '@wind-band/contract/performances';
import { type } from '@wind-band/contract/schema';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';

// Each row is validated in its own sheet.
const Rows = type('object[]').as<EditablePerformance[]>();

/**
 * What the contributor's and the editor's forms share. `baseRows` are the competition's rows when editing began, so
 * that a restored draft yields only its author's edits.
 */
export const RowFormValues = ReportedCompetition.merge({
  kind: CompetitionContributionKind,
  baseRows: Rows,
  rows: Rows,
});
export type RowFormValues = typeof RowFormValues.infer;

export function createEmptyReport(): ReportedCompetition {
  const date = getTokyoDate(new Date());
  return { name: '', category: 'concours', level: 'district', division: '', date, venue: '', prefectures: [] };
}
