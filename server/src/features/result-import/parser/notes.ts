import type { SheetLine } from '@wind-band/contract/result-import';
import { compactText } from './text';
import type { ParsedRow } from './types';
import { ADVANCEMENT_NOTE_PATTERN, RESULT_NOTE_PATTERN } from './vocabulary/headings';

/** Prose often omits the founder and the school type: 熊本県立玉名高等学校 gives 玉名. */
function getShortName(groupName: string): string {
  return compactText(groupName).replace(/^.*[都道府県市区町村]立(?=..)|(?<=..)(?:[小中大]学?校?|高(?:等学)?校?)$/g, '');
}

/** Sentences are never turned into outcomes. Returns those that state an outcome which `rows` may lack. */
export function listUnappliedNotes(notes: SheetLine[], rows: ParsedRow[]): SheetLine[] {
  const lacksAdvancement = rows.some((row) => row.award !== 'pending') && !rows.some((row) => row.representative);
  const nonAdvancingNames = rows.filter((row) => !row.representative).map((row) => getShortName(row.groupName));

  return notes.filter((note) => {
    const text = compactText(note.text);
    if (RESULT_NOTE_PATTERN.test(text)) return true;
    if (!ADVANCEMENT_NOTE_PATTERN.test(text)) return false;
    return lacksAdvancement || nonAdvancingNames.some((name) => text.includes(name));
  });
}
