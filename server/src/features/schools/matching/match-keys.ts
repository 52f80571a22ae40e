import { listPartialNames } from './abbreviation';
import { parseListedName } from './listed-name';
import type { PrintedName } from './printed-name';
import type { Location } from './types';

/** Returns the keys to store with a name. A printed name can fit it only if one of its lookup keys is among them. */
export function buildMatchKeys(name: string, location: Location): string[] {
  const { fullText, founder, properName, abbreviations } = parseListedName(name, location);
  const partialNames = founder.authority === '' ? listPartialNames(properName, location) : [];
  return [...new Set([fullText, ...abbreviations, ...partialNames])].filter((key) => key !== '');
}

export function listLookupKeys({ fullText, interpretations }: PrintedName): string[] {
  const keys = interpretations.flatMap(({ abbreviations, withoutCorporation }) => [
    ...abbreviations,
    withoutCorporation,
  ]);
  return [...new Set([fullText, ...keys])];
}
