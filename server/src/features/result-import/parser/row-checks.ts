import type { RowWarning } from '@wind-band/contract/result-import';
import { hasConflictingMedals, hasMainAward, toOutcome } from './outcome';
import type { Entry, ParsedRow } from './types';

function getBlockKey({ division, date, blockLabel }: Entry): string {
  return JSON.stringify([division, date, blockLabel]);
}

/** Settles each entry's outcome and adds the warnings that depend on the other rows of its block. */
export function finishRows(entries: Entry[]): ParsedRow[] {
  const awardedBlockKeys = new Set(entries.filter((entry) => hasMainAward(entry.outcomeWords)).map(getBlockKey));
  const getOrderKey = (entry: Entry): string => `${getBlockKey(entry)}${entry.order}`;
  const orderCounts = new Map<string, number>();
  for (const key of entries.map(getOrderKey)) orderCounts.set(key, (orderCounts.get(key) ?? 0) + 1);

  return entries.map((entry) => {
    const { outcomeWords, isReference, ...fields } = entry;
    const outcome = toOutcome(outcomeWords);
    const lacksAward = !hasMainAward(outcomeWords) && outcome.awardLabel === null;
    const warnings = new Set<RowWarning>(entry.warnings);
    if (outcomeWords.some((word) => word.kind === 'unknownMark')) warnings.add('UNKNOWN_MARK');
    if (hasConflictingMedals(outcomeWords)) warnings.add('UNKNOWN_AWARD');
    if (lacksAward && awardedBlockKeys.has(getBlockKey(entry))) warnings.add('MISSING_AWARD');
    if (entry.order !== null && orderCounts.get(getOrderKey(entry)) !== 1) warnings.add('DUPLICATE_ORDER');
    return { ...fields, ...outcome, warnings: [...warnings] };
  });
}
