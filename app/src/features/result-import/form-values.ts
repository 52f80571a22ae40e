import { CompetitionFields } from '@wind-band/contract/competitions';
import type { Prefecture } from '@wind-band/contract/prefectures';
import {
  EventFields,
  type PreparedImport,
  type SheetLine,
  type SheetLineError,
  type SheetRow,
} from '@wind-band/contract/result-import';
import { type } from '@wind-band/contract/schema';

const DivisionValues = CompetitionFields.pick('division', 'date').merge({
  /** The division and date that this division's rows carry, whatever the editor changes the two fields to. */
  rowKey: 'string',
  /** The id under which the division is published unless it is merged. */
  newCompetitionId: 'string',
  /** The competition that the editor chose: a stored one or newCompetitionId. Null leaves the choice to the app. */
  chosenCompetitionId: 'string | null',
});
export type DivisionValues = typeof DivisionValues.infer;

/** The sheet as it was last read. */
interface SheetReading {
  text: string;
  prefill: EventFields;
  /** The area in which the rows' names were matched. */
  matchedPrefectures: Prefecture[];
  otherLines: SheetLine[];
}

export const ImportFormValues = EventFields.merge({
  text: 'string',
  divisions: DivisionValues.array(),
  // These come from the server, and each row is validated in its own sheet.
  reading: type('object | null').as<SheetReading | null>(),
  rows: type('object[]').as<SheetRow[]>(),
  lineErrors: type('object[]').as<SheetLineError[]>(),
});
export type ImportFormValues = typeof ImportFormValues.infer;

export const EMPTY_FORM_VALUES: ImportFormValues = {
  text: '',
  name: '',
  category: 'concours',
  level: 'district',
  venue: '',
  prefectures: [],
  sourceNote: '',
  sourceUrl: null,
  divisions: [],
  reading: null,
  rows: [],
  lineErrors: [],
};

export function getRowKey({ division, date }: Pick<SheetRow, 'division' | 'date'>): string {
  return `${date} ${division}`;
}

/** False while the editor has yet to enter what neither the sheet nor an earlier competition supplied. */
export function isDivisionComplete({ division, date }: DivisionValues): boolean {
  return division.trim() !== '' && date !== '';
}

interface FormValueSources {
  text: string;
  competitionId: string | undefined;
  generateId: () => string;
}

export function toFormValues(
  { event, divisions, rows, errors, otherLines }: PreparedImport,
  { text, competitionId, generateId }: FormValueSources,
): ImportFormValues {
  return {
    ...event,
    text,
    rows,
    lineErrors: errors,
    reading: { text, prefill: event, matchedPrefectures: event.prefectures, otherLines },
    divisions: divisions.map((division) => ({
      ...division,
      rowKey: getRowKey(division),
      newCompetitionId: generateId(),
      chosenCompetitionId: competitionId ?? null,
    })),
  };
}
