import { findSingleGroupType } from '@wind-band/contract/division';
import type { GroupType, MatchTarget } from '@wind-band/contract/groups';
import type { Prefecture } from '@wind-band/contract/prefectures';
import {
  MAX_CONTRIBUTED_SHEET_LENGTH,
  MAX_SHEET_ROW_COUNT,
  MAX_SHEET_WORD_COUNT,
  type SheetPreview,
  type SheetPreviewInput,
  type SheetRow,
} from '@wind-band/contract/result-import';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { matchOrSuggestGroups } from '../schools/name-matcher';
import { parseResultSheet, type ParsedSheet } from './parser/parse-result-sheet';
import type { ParsedRow } from './parser/types';

const PREVIEWS_PER_USER: RateLimit = { name: 'sheet_previews_per_user', maxCount: 60, windowSeconds: HOUR_SECONDS };
/** A longer run of characters counts as several words. */
const WORD_PATTERN = /[^\s,;|、。]{1,12}/g;

export type MatchedRow = Omit<SheetRow, 'groups'> & { groups: MatchTarget[] };

/** Where names are looked up, unless a row has its own prefecture or division. */
interface MatchScope {
  /** Empty for the whole country. */
  prefectures: Prefecture[];
  groupType: GroupType | null;
}

export function parseSheetWithinLimits(text: string, today: string): ParsedSheet {
  if (text.trim() === '') throw new ApiError('SHEET_EMPTY', 'the sheet holds no text');
  if ((text.match(WORD_PATTERN)?.length ?? 0) > MAX_SHEET_WORD_COUNT) {
    throw new ApiError('SHEET_TOO_LARGE', `the sheet exceeds ${MAX_SHEET_WORD_COUNT} words`);
  }
  const sheet = parseResultSheet(text, today);
  if (sheet === null) throw new ApiError('SHEET_TOO_LARGE', `the sheet exceeds ${MAX_SHEET_ROW_COUNT} rows`);
  return sheet;
}

export async function matchRows(database: Database, rows: ParsedRow[], scope: MatchScope): Promise<MatchedRow[]> {
  const matches = await matchOrSuggestGroups(
    database,
    rows.map((row) => ({
      name: row.groupName,
      municipality: row.municipality,
      prefectures: row.prefecture === null ? scope.prefectures : [row.prefecture],
      groupType: findSingleGroupType(row.division ?? '') ?? scope.groupType,
    })),
  );
  return rows.map((row, rowIndex) => {
    const { status = 'unmatched', targets = [], candidates = [] } = matches[rowIndex] ?? {};
    return { ...row, matchStatus: status, groups: targets, candidates };
  });
}

async function enforceContributorLimits({ rateLimiter, user }: UserContext, text: string): Promise<void> {
  if (text.length > MAX_CONTRIBUTED_SHEET_LENGTH) {
    throw new ApiError(
      'SHEET_CONTRIBUTION_TOO_LONG',
      `text.length=${text.length} exceeds ${MAX_CONTRIBUTED_SHEET_LENGTH}`,
    );
  }
  await rateLimiter.consume(PREVIEWS_PER_USER, user.id);
}

/** Reads a sheet and matches its names. Stores nothing. */
export async function previewSheet(
  context: UserContext,
  { text, prefectures, division = '' }: SheetPreviewInput,
): Promise<SheetPreview> {
  if (!context.user.isEditor) await enforceContributorLimits(context, text);
  const { rows, errors, otherLines } = parseSheetWithinLimits(text, getTokyoDate(context.clock.getCurrentTime()));
  const scope = { prefectures, groupType: findSingleGroupType(division) };
  return { rows: await matchRows(context.database, rows, scope), errors, otherLines };
}
