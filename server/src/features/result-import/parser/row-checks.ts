import type { RowWarning } from '@wind-band/contract/result-import';
import { addWarning, getBlockKey } from './entries';
import { resolveOrigins } from './origins';
import { hasConflictingMedals, hasMainAward, toOutcome } from './outcome';
import type { Entry, ParsedRow } from './types';

function countKeys(keys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** If both ◎ and ○ stand under 代表 without a legend, one of them may mean the runner-up. */
function flagMixedCheckMarks(entries: Entry[]): Entry[] {
  const listCheckMarks = (entry: Entry): string[] =>
    entry.outcomeWords.filter((word) => word.kind === 'representative').flatMap((word) => word.checkMark ?? []);
  if (new Set(entries.flatMap(listCheckMarks)).size < 2) return entries;
  return entries.map((entry) => (listCheckMarks(entry).length > 0 ? addWarning(entry, 'GUESSED_ADVANCEMENT') : entry));
}

/** The first row of a table without a header stands for all the rows that fill the same piece fields. */
function flagMissingHeaderOnce(entries: Entry[]): Entry[] {
  const firstEntry = entries.find((entry) => entry.warnings.includes('MISSING_HEADER'));
  if (firstEntry === undefined) return entries;
  const hasSameFields = (entry: Entry): boolean =>
    (['freePiece', 'composer', 'arranger'] as const).every(
      (name) => (entry[name] === null) === (firstEntry[name] === null),
    );
  return entries.map((entry) =>
    entry !== firstEntry && hasSameFields(entry)
      ? { ...entry, warnings: entry.warnings.filter((warning) => warning !== 'MISSING_HEADER') }
      : entry,
  );
}

/** Among rows with a piece, the few that differ in having a composer or a required piece were probably split wrongly. */
function flagUnusualPieces(entries: Entry[]): Entry[] {
  const getShapeKey = (entry: Entry): string =>
    [getBlockKey(entry), entry.composer === null, entry.requiredPieceNumber === null].join();
  const entriesWithPiece = entries.filter((entry) => entry.freePiece !== null);
  const blockCounts = countKeys(entriesWithPiece.map(getBlockKey));
  const shapeCounts = countKeys(entriesWithPiece.map(getShapeKey));
  return entries.map((entry) => {
    const isUnusual = (shapeCounts.get(getShapeKey(entry)) ?? 0) * 3 <= (blockCounts.get(getBlockKey(entry)) ?? 0);
    return entry.freePiece !== null && isUnusual ? addWarning(entry, 'GUESSED_COLUMNS') : entry;
  });
}

/** Among numbered rows, one without a number has lost it or is no entrant. */
function flagMissingOrders(entries: Entry[]): Entry[] {
  const numberedBlockKeys = new Set(entries.filter((entry) => entry.order !== null).map(getBlockKey));
  return entries.map((entry) =>
    entry.order === null && numberedBlockKeys.has(getBlockKey(entry)) ? addWarning(entry, 'MISSING_ORDER') : entry,
  );
}

/** Below the awards, an item of a prize list that names no row is usually a conductor or another spelling. */
function flagUnlistedPrizeWinners(entries: Entry[]): Entry[] {
  const awardedBlockKeys = new Set<string>();
  return entries.map((entry) => {
    if (hasMainAward(entry.outcomeWords)) awardedBlockKeys.add(getBlockKey(entry));
    return entry.isReference && awardedBlockKeys.has(getBlockKey(entry)) ? addWarning(entry, 'MISSING_AWARD') : entry;
  });
}

/** Without another number or instrumentation, a repeated name is a repeated row or a second school of that name. */
function flagDuplicateNames(entries: Entry[]): Entry[] {
  const getKey = (entry: Entry): string =>
    [
      getBlockKey(entry),
      entry.groupName,
      entry.prefecture,
      entry.municipality,
      entry.instrumentation,
      entry.order,
    ].join();
  const keyCounts = countKeys(entries.map(getKey));
  return entries.map((entry) => (keyCounts.get(getKey(entry)) === 1 ? entry : addWarning(entry, 'DUPLICATE_NAME')));
}

const SHEET_CHECKS = [
  resolveOrigins,
  flagMixedCheckMarks,
  flagMissingHeaderOnce,
  flagUnusualPieces,
  flagMissingOrders,
  flagUnlistedPrizeWinners,
  flagDuplicateNames,
];

/** Settles each entry's outcome and adds the warnings that depend on the other rows of its block. */
export function finishRows(sheetEntries: Entry[]): ParsedRow[] {
  const entries = SHEET_CHECKS.reduce((checkedEntries, check) => check(checkedEntries), sheetEntries);
  const awardedBlockKeys = new Set(entries.filter((entry) => hasMainAward(entry.outcomeWords)).map(getBlockKey));
  const getOrderKey = (entry: Entry): string => `${getBlockKey(entry)}${entry.order}`;
  const orderCounts = countKeys(entries.map(getOrderKey));

  return entries.map((entry) => {
    const { outcomeWords, isReference, hasOrigin, ...fields } = entry;
    const outcome = toOutcome(outcomeWords);
    const lacksAward = !hasMainAward(outcomeWords) && outcome.awardLabel === null;
    const warnings = new Set<RowWarning>(entry.warnings);
    if (outcomeWords.some((word) => word.kind === 'unknownMark')) warnings.add('UNKNOWN_MARK');
    // Bronze bands do not advance, so the word or mark probably says where the band comes from.
    if (outcome.representative && outcome.award === 'bronze') warnings.add('GUESSED_ADVANCEMENT');
    if (hasConflictingMedals(outcomeWords)) warnings.add('UNKNOWN_AWARD');
    if (lacksAward && awardedBlockKeys.has(getBlockKey(entry))) warnings.add('MISSING_AWARD');
    if (entry.order !== null && orderCounts.get(getOrderKey(entry)) !== 1) warnings.add('DUPLICATE_ORDER');
    return { ...fields, ...outcome, warnings: [...warnings] };
  });
}
