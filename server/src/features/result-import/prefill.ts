import type { Category, CompetitionFields, Level } from '@wind-band/contract/competitions';
import { findSingleGroupType } from '@wind-band/contract/division';
import type { GroupSummary } from '@wind-band/contract/groups';
import { PREFECTURES, REGIONS, type Prefecture } from '@wind-band/contract/prefectures';
import { buildDefaultSourceNote, type EventFields } from '@wind-band/contract/result-import';
import type { Database } from '../../database/connection';
import { inferTitleFacts } from './event-title';
import type { ParsedSheet } from './parser/parse-result-sheet';
import { compactText } from './parser/text';
import { INSTRUMENTATION_PATTERN } from './parser/vocabulary/names';
import { matchRows } from './preview';

/** The share of a sheet's matched groups that an area must hold to be taken as the competition's area. */
const MIN_AREA_SHARE = 0.8;
/** A name such as 東中 has hundreds of candidates nationwide, so only this many rows are matched to find the area. */
const MAX_AREA_SAMPLE_SIZE = 40;

/** For a sheet whose title names no area: the editor's last area, unless the sheet's groups are mostly in another. */
export async function inferPrefectures(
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

/** Returns `lastDivision` only if it suits the sheet's groups: not 中学校A for a list of high schools. */
export function selectDefaultDivision(lastDivision: string, groups: GroupSummary[]): string {
  const groupType = findSingleGroupType(lastDivision);
  const suitsGroups =
    groupType === null || groups.filter((group) => group.type === groupType).length * 2 >= groups.length;
  return suitsGroups ? lastDivision : '';
}

function inferCategory(sheet: ParsedSheet): Category | undefined {
  const isEnsemble = sheet.rows.some((row) => INSTRUMENTATION_PATTERN.test(compactText(row.instrumentation ?? '')));
  return inferTitleFacts(sheet.title ?? '').category ?? (isEnsemble ? 'ensemble' : undefined);
}

/** False if the sheet's title or rows rule out `category`. An ensemble contest has no required pieces. */
export function isCategoryPossible(sheet: ParsedSheet, category: Category): boolean {
  const sheetCategory = inferCategory(sheet);
  if (sheetCategory !== undefined) return sheetCategory === category;
  return category !== 'ensemble' || sheet.rows.every((row) => row.requiredPieceNumber === null);
}

function inferLevel(prefectures: Prefecture[], groups: GroupSummary[]): Level {
  if (prefectures.length === 0 && groups.length > 0) return 'national';
  return prefectures.length > 1 ? 'regional' : 'district';
}

interface EventSources {
  sheet: ParsedSheet;
  prefectures: Prefecture[];
  /** The groups that the sheet's names matched. */
  groups: GroupSummary[];
  /** The sheet's running order, or the editor's last competition if its area and category suit the sheet. */
  previous: CompetitionFields | undefined;
}

export function buildEventFields({ sheet, prefectures, groups, previous }: EventSources): EventFields {
  const name = sheet.title ?? previous?.name ?? '';
  const { level } = inferTitleFacts(sheet.title ?? '');
  const printedSource = sheet.organizer === null ? undefined : `${sheet.organizer} 発表`;
  const previousSource = previous?.sourceNote.replace(previous.name, () => name);
  return {
    name,
    prefectures,
    category: inferCategory(sheet) ?? previous?.category ?? 'concours',
    level: level ?? previous?.level ?? inferLevel(prefectures, groups),
    venue: sheet.venue ?? previous?.venue ?? '',
    sourceNote: printedSource ?? previousSource ?? buildDefaultSourceNote(name),
    sourceUrl: previous?.sourceUrl ?? null,
  };
}
