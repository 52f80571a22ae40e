import type { RowWarning } from '@wind-band/contract/result-import';
import type { Entry } from './types';

export function getBlockKey({ division, date, blockLabel }: Entry): string {
  return JSON.stringify([division, date, blockLabel]);
}

export function addWarning(entry: Entry, warning: RowWarning): Entry {
  return { ...entry, warnings: [...entry.warnings, warning] };
}
