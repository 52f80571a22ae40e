import type { SheetLine } from '@wind-band/contract/result-import';
import { compactText } from './text';
import type { ParsedRow } from './types';
import { SCHOOL_NAME_PATTERN } from './vocabulary/names';
import {
  ADVANCEMENT_NOTE_PATTERN,
  AWARD_COUNT_PATTERN,
  CREDIT_PATTERN,
  OUTCOME_SENTENCE_PATTERN,
  RESULT_NOTE_PATTERN,
} from './vocabulary/notes';

/** Prose often omits the founder and the school type: 熊本県立玉名高等学校 gives 玉名. */
function getShortName(groupName: string): string {
  return compactText(groupName).replace(/^.*[都道府県市区町村]立(?=..)|(?<=..)(?:[小中大]学?校?|高(?:等学)?校?)$/g, '');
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
