import type { CompetitionFields } from '@wind-band/contract/competitions';
import { findSingleGroupType, normalizeDivision } from '@wind-band/contract/division';
import { PREFECTURES, REGIONS, type Prefecture } from '@wind-band/contract/prefectures';
import {
  MAX_SHEET_DIVISION_COUNT,
  type EventFields,
  type ImportPreparationInput,
  type PreparedImport,
} from '@wind-band/contract/result-import';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { getCompetition } from '../competitions/service';
import { inferTitleFacts } from './event-title';
import type { ParsedSheet } from './parser/parse-result-sheet';
import { compactText } from './parser/text';
import { INSTRUMENTATION_PATTERN } from './parser/vocabulary/names';
import { matchRows, parseSheetWithinLimits, type MatchedRow } from './preview';
import { listMergeTargets } from './publication';
import { findLastEditedCompetition } from './queries';
import { applyStoredGroups, rankCandidates } from './row-groups';

type Division = PreparedImport['divisions'][number];

/** The share of a sheet's matched groups that an area must hold to be taken as the competition's area. */
const MIN_AREA_SHARE = 0.8;
/** A name such as 東中 has hundreds of candidates nationwide, so only this many rows are matched to find the area. */
const MAX_AREA_SAMPLE_SIZE = 40;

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

/** For a sheet whose title names no area: the editor's last area, unless the sheet's groups are mostly in another. */
async function inferPrefectures(
  database: Database,
  sheet: ParsedSheet,
  lastPrefectures: Prefecture[],
): Promise<Prefecture[]> {
  const stride = Math.ceil(sheet.rows.length / MAX_AREA_SAMPLE_SIZE);
  const sample = sheet.rows.filter((_, rowIndex) => rowIndex % stride === 0);
  const rows = await matchRows(database, sample, { prefectures: [], groupType: null });
  const groups = rows.flatMap((row) => row.groups);
  const areas: Prefecture[][] = [
    lastPrefectures,
    ...PREFECTURES.map((prefecture) => [prefecture]),
    ...REGIONS.map((region) => [...region.prefectures]),
  ];
  const holdsMostGroups = (area: Prefecture[]): boolean =>
    groups.filter((group) => area.includes(group.prefecture)).length >= groups.length * MIN_AREA_SHARE;
  return areas.find(holdsMostGroups) ?? [];
}

/** `previous` is the editor's last competition, if it covered the same area. */
function buildEventFields(
  sheet: ParsedSheet,
  prefectures: Prefecture[],
  previous: CompetitionFields | undefined,
): EventFields {
  const name = sheet.title ?? previous?.name ?? '';
  const { category, level } = inferTitleFacts(sheet.title ?? '');
  const isEnsemble = sheet.rows.some((row) => INSTRUMENTATION_PATTERN.test(compactText(row.instrumentation ?? '')));
  const printedSource = sheet.organizer === null ? undefined : `${sheet.organizer} 発表`;
  return {
    name,
    prefectures,
    category: category ?? (isEnsemble ? 'ensemble' : previous?.category) ?? 'concours',
    level: level ?? previous?.level ?? (prefectures.length > 1 ? 'regional' : 'district'),
    venue: sheet.venue ?? previous?.venue ?? '',
    sourceNote:
      printedSource ?? previous?.sourceNote.replace(previous.name, () => name) ?? (name && `${name} 主催者発表`),
    sourceUrl: previous?.sourceUrl ?? null,
  };
}

async function prepareNewImport(
  { database, user }: UserContext,
  sheet: ParsedSheet,
  today: string,
): Promise<PreparedImport> {
  const last = await findLastEditedCompetition(database, user.id);
  const prefectures =
    inferTitleFacts(sheet.title ?? '').prefectures ??
    (await inferPrefectures(database, sheet, last?.prefectures ?? []));
  const previous = String(last?.prefectures) === String(prefectures) ? last : undefined;
  const rows = await matchRows(database, sheet.rows, { prefectures, groupType: null });

  // The last division is offered only if it suits the sheet's groups: not 中学校A for a list of high schools.
  const lastGroupType = findSingleGroupType(last?.division ?? '');
  const groups = rows.flatMap((row) => row.groups);
  const suitsGroups =
    lastGroupType === null || groups.filter((group) => group.type === lastGroupType).length * 2 >= groups.length;
  const division = suitsGroups ? (last?.division ?? '') : '';
  return {
    ...sheet,
    event: buildEventFields(sheet, prefectures, previous),
    ...assignDivisions(rows, { division, date: sheet.date ?? today }),
  };
}

async function prepareMerge(context: UserContext, sheet: ParsedSheet, competitionId: string): Promise<PreparedImport> {
  const competition = await getCompetition(context, competitionId);
  const scope = { prefectures: competition.prefectures, groupType: findSingleGroupType(competition.division) };
  const rows = await matchRows(context.database, sheet.rows, scope);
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
