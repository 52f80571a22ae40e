import { getInstrumentationKey } from '@wind-band/contract/merge-performances';
import { compactText } from './text';
import type { Entry } from './types';
import { OMITTED_FOUNDER_PATTERN } from './vocabulary/names';

interface KeyedEntry {
  entry: Entry;
  nameKey: string;
}

/** 水戸市立第四中学校 and 水戸市立第四中 give the same key. */
function getNameKey(groupName: string): string {
  return compactText(groupName)
    .replace(/高等学校|高校/g, '高')
    .replace(/([小中大])学校?/g, '$1');
}

/** Returns the entries that pass `test`, or all of them if none does. */
function preferEntries(entries: KeyedEntry[], test: (entry: KeyedEntry) => boolean): KeyedEntry[] {
  return entries.some(test) ? entries.filter(test) : entries;
}

function findReferencedEntries(reference: Entry, entries: KeyedEntry[]): Entry[] {
  const key = getNameKey(reference.groupName);
  const instrumentationKey = reference.instrumentation && getInstrumentationKey(reference.instrumentation);
  let matches = entries.filter(
    ({ entry, nameKey }) =>
      (key === '' ? entry.order === reference.order : nameKey.endsWith(key) || nameKey.slice(0, -1).endsWith(key)) &&
      (!instrumentationKey ||
        !entry.instrumentation ||
        getInstrumentationKey(entry.instrumentation) === instrumentationKey),
  );
  // 東中 abbreviates 上尾市立東中, but not 上尾市立城東中.
  matches = matches.filter(
    ({ nameKey }) => key === '' || OMITTED_FOUNDER_PATTERN.test(nameKey.slice(0, nameKey.lastIndexOf(key))),
  );
  matches = preferEntries(matches, ({ nameKey }) => nameKey === key);
  matches = preferEntries(matches, ({ entry }) => reference.order !== null && entry.order === reference.order);

  // A list that closes the whole sheet also comes under the last division's heading, which then says nothing.
  const lastEntry = entries.at(-1)?.entry;
  const closesSheet = lastEntry?.division === reference.division && lastEntry.lineNumber < reference.lineNumber;
  if (!closesSheet || key === '')
    matches = preferEntries(matches, ({ entry }) => entry.division === reference.division);
  return matches.map(({ entry }) => entry);
}

/**
 * Applies lists such as 代表：A中、B中 to the rows that they name. An item that names no row is a row of its own if
 * the sheet has no numbered rows; otherwise, or if it fits several rows, it is unresolved.
 */
export function resolveReferences(allEntries: Entry[]): { entries: Entry[]; unresolvedEntries: Entry[] } {
  const isReference = (entry: Entry): boolean => entry.isReference || entry.groupName === '';
  const keyedEntries = allEntries
    .filter((entry) => !isReference(entry))
    .map((entry) => ({ entry, nameKey: getNameKey(entry.groupName) }));
  const hasNumberedRows = keyedEntries.some(({ entry }) => entry.order !== null);
  const referencesByEntry = new Map<Entry, Entry[]>(keyedEntries.map(({ entry }) => [entry, []]));
  const unresolvedEntries: Entry[] = [];

  for (const reference of allEntries.filter(isReference)) {
    const [entry, ...otherEntries] = findReferencedEntries(reference, keyedEntries);
    const isOwnRow = reference.groupName !== '' && (!hasNumberedRows || reference.order !== null);
    if (entry !== undefined && otherEntries.length === 0) referencesByEntry.get(entry)?.push(reference);
    else if (entry === undefined && isOwnRow) referencesByEntry.set(reference, []);
    else unresolvedEntries.push(reference);
  }

  const entries = allEntries.flatMap((entry) => {
    const references = referencesByEntry.get(entry);
    if (references === undefined) return [];
    return { ...entry, outcomeWords: [entry, ...references].flatMap(({ outcomeWords }) => outcomeWords) };
  });
  return { entries, unresolvedEntries };
}
