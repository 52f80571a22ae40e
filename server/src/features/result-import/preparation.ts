import { findSingleGroupType, normalizeDivision } from '@wind-band/contract/division';
import {
  MAX_SHEET_DIVISION_COUNT,
  type ImportPreparationInput,
  type PreparedImport,
} from '@wind-band/contract/result-import';
import { addDays, getSchoolYear, getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { getCompetition } from '../competitions/service';
import { inferTitleFacts } from './event-title';
import type { ParsedSheet } from './parser/parse-result-sheet';
import { buildEventFields, inferPrefectures, isCategoryPossible, selectDefaultDivision } from './prefill';
import { matchRows, parseSheetWithinLimits, type MatchedRow } from './preview';
import { listMergeTargets } from './publication';
import { findLastEditedCompetition, findRunningOrder } from './queries';
import { applyStoredGroups, rankCandidates } from './row-groups';

type Division = PreparedImport['divisions'][number];

/** A competition is one division on one date. Spellings of one division (高校A, 高等学校Ａの部) become the first one. */
function assignDivisions(sheetRows: MatchedRow[], defaults: Division): Pick<PreparedImport, 'rows' | 'divisions'> {
  const divisionsByKey = new Map<string, Division>();
  const rows = sheetRows.map((row) => {
    const division = row.division ?? defaults.division;
    const date = row.date ?? defaults.date;
    const key = `${date} ${normalizeDivision(division)}`;
    if (!divisionsByKey.has(key)) divisionsByKey.set(key, { division, date });
    return { ...row, ...divisionsByKey.get(key) };
  });
  if (divisionsByKey.size > MAX_SHEET_DIVISION_COUNT) {
    throw new ApiError('SHEET_TOO_LARGE', `the sheet exceeds ${MAX_SHEET_DIVISION_COUNT} divisions`);
  }
  return { rows, divisions: rows.length === 0 ? [defaults] : [...divisionsByKey.values()] };
}

/** True if both divisions name a group type, or both a class, and those differ: 中学校A and 中学校B. */
function areDivisionsDistinct(left: string, right: string): boolean {
  const findClass = (division: string): string | null => /[A-D]/.exec(normalizeDivision(division))?.[0] ?? null;
  return [findSingleGroupType, findClass].some((findValue) => {
    const [leftValue, rightValue] = [findValue(left), findValue(right)];
    return leftValue !== null && rightValue !== null && leftValue !== rightValue;
  });
}

/** The most likely date comes first. An undated sheet of an earlier year has none, and the editor must enter it. */
function listLikelyDates({ date, schoolYear }: ParsedSheet, today: string): string[] {
  if (date !== null) return [date];
  if (schoolYear !== null && schoolYear < getSchoolYear(today)) return [];
  // An evening's results can be pasted after midnight.
  return [today, addDays(today, -1)];
}

async function prepareNewImport(
  { database, user }: UserContext,
  sheet: ParsedSheet,
  today: string,
): Promise<PreparedImport> {
  const lastEdited = await findLastEditedCompetition(database, user.id);
  const last = lastEdited && isCategoryPossible(sheet, lastEdited.category) ? lastEdited : undefined;
  const prefectures =
    inferTitleFacts(sheet.title ?? '').prefectures ??
    (await inferPrefectures(database, sheet, last?.prefectures ?? []));
  const rows = await matchRows(database, sheet.rows, { prefectures, groupType: null });
  const groups = rows.flatMap((row) => row.groups);

  const dates = listLikelyDates(sheet, today);
  const runningOrder = await findRunningOrder(
    database,
    groups.map((group) => group.id),
    dates,
  );
  const previous = runningOrder ?? (String(last?.prefectures) === String(prefectures) ? last : undefined);
  const defaults = runningOrder ?? {
    division: selectDefaultDivision(last?.division ?? '', groups),
    date: dates[0] ?? '',
  };
  return {
    ...sheet,
    event: buildEventFields({ sheet, prefectures, groups, previous }),
    ...assignDivisions(rows, defaults),
  };
}

async function prepareMerge(context: UserContext, sheet: ParsedSheet, competitionId: string): Promise<PreparedImport> {
  const competition = await getCompetition(context, competitionId);
  const hasOneDivision = new Set(sheet.rows.map((row) => row.division)).size === 1;
  const groupType = hasOneDivision ? findSingleGroupType(competition.division) : null;
  const rows = await matchRows(context.database, sheet.rows, { prefectures: competition.prefectures, groupType });
  // The only division of a sheet is this competition, however the sheet spells or dates it, unless it names another.
  const { divisions } = assignDivisions(rows, competition);
  const isThisCompetition =
    divisions.length === 1 && !areDivisionsDistinct(divisions[0]?.division ?? '', competition.division);
  const sheetRows = isThisCompetition ? rows.map((row) => ({ ...row, division: null, date: null })) : rows;
  return { ...sheet, event: competition, ...assignDivisions(sheetRows, competition) };
}

/** Reads a sheet and prefills the editor's form: from `competitionId` if given, else from headings and the last competition. */
export async function prepareImport(
  context: UserContext,
  { text, competitionId }: ImportPreparationInput,
): Promise<PreparedImport> {
  const today = getTokyoDate(context.clock.getCurrentTime());
  const sheet = parseSheetWithinLimits(text, today);
  const preparedImport = await (competitionId === undefined
    ? prepareNewImport(context, sheet, today)
    : prepareMerge(context, sheet, competitionId));

  const { event, divisions } = preparedImport;
  const mergeTargetsByDivision = await listMergeTargets(context, { ...event, divisions });
  const rows = divisions.flatMap(({ division, date }, divisionIndex) => {
    const divisionRows = preparedImport.rows.filter((row) => row.division === division && row.date === date);
    return rankCandidates(applyStoredGroups(divisionRows, mergeTargetsByDivision[divisionIndex] ?? []));
  });
  return { ...preparedImport, rows };
}
