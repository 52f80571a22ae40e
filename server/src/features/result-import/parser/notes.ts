import type { SheetLine } from '@wind-band/contract/result-import';
import { compactText } from './text';
import type { ParsedRow } from './types';
import { FOUNDER_OR_SCHOOL_TYPE_PATTERN, SCHOOL_NAME_PATTERN } from './vocabulary/names';
import {
  ADVANCEMENT_NOTE_PATTERN,
  AWARD_COUNT_PATTERN,
  CREDIT_PATTERN,
  NOTE_PATTERN,
  OUTCOME_SENTENCE_PATTERN,
  RESULT_NOTE_PATTERN,
} from './vocabulary/notes';

/** True for a sentence, a remark or a credit. */
export function isNote(text: string): boolean {
  return [NOTE_PATTERN, CREDIT_PATTERN, OUTCOME_SENTENCE_PATTERN].some((pattern) => pattern.test(compactText(text)));
}

/** Prose often omits the founder and the school type: 熊本県立玉名高等学校 gives 玉名. */
function getShortName(groupName: string): string {
  return compactText(groupName).replace(FOUNDER_OR_SCHOOL_TYPE_PATTERN, '');
}

/** Sentences are never turned into rows or outcomes. Returns those that state something which `rows` may lack. */
export function listUnappliedNotes(notes: SheetLine[], rows: ParsedRow[]): SheetLine[] {
  const lacksAdvancement = rows.some((row) => row.award !== 'pending') && !rows.some((row) => row.representative);
  const names = rows.map((row) => getShortName(row.groupName));
  const nonAdvancingNames = names.filter((_, rowIndex) => !rows[rowIndex]?.representative);

  return notes.filter((note) => {
    const text = compactText(note.text);
    if (CREDIT_PATTERN.test(text)) return false;
    if (RESULT_NOTE_PATTERN.test(text.replace(OUTCOME_SENTENCE_PATTERN, '').replace(AWARD_COUNT_PATTERN, '')))
      return true;
    if (SCHOOL_NAME_PATTERN.test(text) && !names.some((name) => text.includes(name))) return true;
    if (!ADVANCEMENT_NOTE_PATTERN.test(text)) return false;
    return lacksAdvancement || nonAdvancingNames.some((name) => text.includes(name));
  });
}
