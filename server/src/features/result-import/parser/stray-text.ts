import { compactText } from './text';
import type { Cell, ColumnRole } from './types';
import { SCHOOL_NAME_PATTERN } from './vocabulary/names';
import { STRAY_OUTCOME_PATTERN } from './vocabulary/outcomes';

/** The cells in which an outcome or a school's name is expected. */
const RESULT_ROLES: ColumnRole[] = ['groupName', 'outcome', 'pastOutcome', 'flag', 'note', 'origin'];

/** True if any other cell holds an outcome or a school's name, which reading the cell by its role would lose. */
export function hasStrayText({ role, text, title = '' }: Cell): boolean {
  if (RESULT_ROLES.includes(role)) return false;
  if (role === 'unknown' && STRAY_OUTCOME_PATTERN.test(title)) return true;
  const compactedText = role === 'prefecture' ? compactText(text).replace(/(?<=.)代表$/, '') : compactText(text);
  return STRAY_OUTCOME_PATTERN.test(compactedText) || (role !== 'division' && SCHOOL_NAME_PATTERN.test(compactedText));
}
