import { oc } from '@orpc/contract';
import {
  Competition,
  CompetitionFields,
  CompetitionSaveInput,
  MAX_COMPETITION_TEXT_LENGTH,
  PublicationPreview,
} from './competitions';
import { Id, NoContent, Text } from './fields';
import { GroupName, GroupSummary } from './groups';
import { MAX_PERFORMANCE_COUNT, PerformanceFields } from './performances';
import { Prefecture } from './prefectures';
import { API_PREFIX } from './route';
import { type } from './schema';

export const MAX_SHEET_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_SHEET_ROW_COUNT = MAX_PERFORMANCE_COUNT;
export const MAX_SHEET_TEXT_LENGTH = 500_000;
/** Parsing blocks the server's event loop, so these two limits bound its duration. */
export const MAX_SHEET_WORD_COUNT = 30_000;
export const MAX_CONTRIBUTED_SHEET_LENGTH = 20_000;
export const MAX_SHEET_LINE_LENGTH = 3000;
export const MAX_SHEET_PAGE_COUNT = 200;
export const MAX_SHEET_DIVISION_COUNT = 100;

/** POST the bytes of a text, CSV, TSV, xlsx or PDF file here. The response is its content as plain text. */
export const SHEET_TEXT_PATH = `${API_PREFIX}/editor/result-import/file-text`;

export const RESULT_IMPORT_ERRORS = {
  SHEET_TOO_LARGE: 413,
  SHEET_CONTRIBUTION_TOO_LONG: 413,
  SHEET_FORMAT_UNSUPPORTED: 415,
  SHEET_LEGACY_EXCEL: 415,
  SHEET_FILE_UNREADABLE: 422,
  SHEET_PDF_WITHOUT_TEXT: 422,
  SHEET_EMPTY: 422,
} as const;

// Not trimmed, because leading blank lines count for line numbers and a leading tab is an empty cell.
const SheetText = type(`string <= ${MAX_SHEET_TEXT_LENGTH}`);

/** Why a row that was read should be compared with the sheet. */
export const RowWarning = type.enumerated(
  'JOINED_LINES',
  'GUESSED_COLUMNS',
  'MISSING_HEADER',
  'GUESSED_ADVANCEMENT',
  'UNREAD_TEXT',
  'UNKNOWN_MARK',
  'UNKNOWN_AWARD',
  'MISSING_AWARD',
  'INHERITED_AWARD',
  'MISSING_ORDER',
  'DUPLICATE_ORDER',
  'DUPLICATE_NAME',
);
export type RowWarning = typeof RowWarning.infer;

export const SheetRow = PerformanceFields.merge({
  lineNumber: 'number',
  /** The part of the sheet that the row was read from. */
  sourceText: 'string',
  division: 'string | null',
  date: 'string | null',
  /** The prefecture printed beside the name. */
  prefecture: Prefecture.or('null'),
  warnings: RowWarning.array(),
  matchStatus: "'matched' | 'ambiguous' | 'unmatched'",
  /** Empty unless matchStatus is `matched`. */
  groups: GroupSummary.array(),
  /** The most likely group comes first. */
  candidates: GroupSummary.array(),
});
export type SheetRow = typeof SheetRow.infer;

export const SheetLine = type({ lineNumber: 'number', text: 'string' });
export type SheetLine = typeof SheetLine.infer;

export const SheetLineError = SheetLine.merge({
  code: "'UNREADABLE_LINE' | 'TEXT_TOO_LONG' | 'UNRESOLVED_REFERENCE' | 'UNAPPLIED_NOTE'",
});
export type SheetLineError = typeof SheetLineError.infer;

export const SheetPreviewInput = CompetitionFields.pick('prefectures').merge({
  text: SheetText,
  /** Gives the group type for rows whose own division names none. */
  'division?': Text.to(`string <= ${MAX_COMPETITION_TEXT_LENGTH}`),
});
export type SheetPreviewInput = typeof SheetPreviewInput.infer;

/** Every non-empty line of the sheet is in at least one of the three lists. */
export const SheetPreview = type({
  rows: SheetRow.array(),
  errors: SheetLineError.array(),
  /** Lines that start no row: titles, headers, legends, breaks, notes and the continuations of wrapped rows. */
  otherLines: SheetLine.array(),
});
export type SheetPreview = typeof SheetPreview.infer;

/** The fields that all divisions of one sheet share. */
export const EventFields = CompetitionFields.omit('division', 'date');
export type EventFields = typeof EventFields.infer;

/** The source note of a sheet that names no organizer. */
export function buildDefaultSourceNote(competitionName: string): string {
  return competitionName === '' ? '' : `${competitionName} 主催者発表`;
}

export const ImportPreparationInput = type({ text: SheetText, 'competitionId?': Id });
export type ImportPreparationInput = typeof ImportPreparationInput.infer;

/** A sheet as the editor's form starts with it. A text is empty where nothing supplies it. */
export const PreparedImport = SheetPreview.merge({
  event: Competition.pick('name', 'category', 'level', 'venue', 'prefectures', 'sourceNote', 'sourceUrl'),
  /** Each row has the division and date of one of these. */
  divisions: type({ division: 'string', date: 'string' }).array(),
});
export type PreparedImport = typeof PreparedImport.infer;

export const MergeTargetQuery = CompetitionFields.pick('category', 'prefectures').merge({
  divisions: CompetitionFields.pick('division', 'date').array().atMostLength(MAX_SHEET_DIVISION_COUNT),
});
export type MergeTargetQuery = typeof MergeTargetQuery.infer;

export const ImportInput = type({
  competitions: CompetitionSaveInput.array().atLeastLength(1).atMostLength(MAX_SHEET_DIVISION_COUNT),
  /** The printed names for which the editor chose a group. */
  aliases: type({ name: GroupName, groupId: Id }).array().atMostLength(MAX_SHEET_ROW_COUNT),
});
export type ImportInput = typeof ImportInput.infer;

export const resultImportContract = {
  preview: oc.route({ method: 'POST', path: '/me/result-sheet-preview' }).input(SheetPreviewInput).output(SheetPreview),
  prepare: oc
    .route({ method: 'POST', path: '/editor/result-import/preparation' })
    .input(ImportPreparationInput)
    .output(PreparedImport),
  /** For each division, the stored competitions with its date, area and division. */
  listMergeTargets: oc
    .route({ method: 'POST', path: '/editor/result-import/merge-targets' })
    .input(MergeTargetQuery)
    .output(Competition.array().array()),
  previewPublication: oc
    .route({ method: 'POST', path: '/editor/result-import/publication-preview' })
    .input(ImportInput)
    .output(PublicationPreview),
  publish: oc.route({ method: 'POST', path: '/editor/result-import/publication' }).input(ImportInput).output(NoContent),
};
