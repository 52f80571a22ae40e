import { calculateFit, FIT, isLocationOf } from './fit';
import { parseListedName, type ListedName } from './listed-name';
import { listLookupKeys } from './match-keys';
import { normalizeName } from './name-text';
import type { PrintedName } from './printed-name';
import type { DirectoryEntry, NameQuery } from './types';

interface IndexedEntry {
  entry: DirectoryEntry;
  listedNames: ListedName[];
}

/** Directory entries by match key. */
export type DirectoryIndex = Map<string, IndexedEntry[]>;

interface ScoredEntry {
  entry: DirectoryEntry;
  fit: number;
}

export interface SchoolResolution {
  match: DirectoryEntry | null;
  /** The entries that the name can stand for. */
  fittingEntries: DirectoryEntry[];
  /** `fittingEntries`, then the entries with a similar name. */
  candidates: DirectoryEntry[];
}

export function indexDirectory(entries: DirectoryEntry[]): DirectoryIndex {
  const index: DirectoryIndex = new Map();
  for (const entry of entries) {
    const indexedEntry = {
      entry,
      listedNames: [entry.name, ...entry.aliases].map((name) => parseListedName(name, entry)),
    };
    for (const key of entry.matchKeys) {
      const keyEntries = index.get(key) ?? [];
      keyEntries.push(indexedEntry);
      index.set(key, keyEntries);
    }
  }
  return index;
}

function compareScoredEntries(left: ScoredEntry, right: ScoredEntry): number {
  return (
    right.fit - left.fit ||
    Number(left.entry.isClosed) - Number(right.entry.isClosed) ||
    Number(right.entry.hasActivity) - Number(left.entry.hasActivity)
  );
}

function scoreEntry(
  printed: PrintedName,
  { prefectures, groupType }: NameQuery,
  { entry, listedNames }: IndexedEntry,
): number {
  const isInArea = prefectures.length === 0 || prefectures.includes(entry.prefecture);
  // A university's band can enter where one of its campuses is, but the list gives only the head office.
  if (!isInArea && entry.type !== 'university') return FIT.none;

  const fit = Math.max(...listedNames.map((listed) => calculateFit({ printed, groupType, listed, entry })));
  return isInArea ? fit : Math.min(fit, FIT.conflicting);
}

function scoreEntries(printed: PrintedName, query: NameQuery, index: DirectoryIndex): ScoredEntry[] {
  return [...new Set(listLookupKeys(printed).flatMap((key) => index.get(key) ?? []))]
    .map((indexedEntry) => ({ entry: indexedEntry.entry, fit: scoreEntry(printed, query, indexedEntry) }))
    .filter(({ fit }) => fit > FIT.none)
    .sort(compareScoredEntries);
}

/** A school that reopens under its name gets a new code, and the list keeps the old code as a closed school. */
function isReplacedBy(entry: DirectoryEntry, other: DirectoryEntry): boolean {
  // One of the two can be listed with its county: 耶麻郡猪苗代町立猪苗代中学校.
  const hasSameName = entry.name.endsWith(other.name) || other.name.endsWith(entry.name);
  const hasSameLocation = entry.prefecture === other.prefecture && entry.municipality === other.municipality;
  const isSuccessor =
    entry.successorCode === other.schoolCode || (hasSameLocation && entry.isPublic === other.isPublic);
  return other.isClosed === false && hasSameName && isSuccessor;
}

/** A federation's spelling is only unique within its prefecture, so the best fit of every prefecture is kept. */
function selectBestFits(sortedEntries: ScoredEntry[]): ScoredEntry[] {
  const minFit = sortedEntries[0]?.fit === FIT.sameFounderAndName ? FIT.sameFounderAndName : FIT.partial;
  const bestFitByPrefecture = new Map(sortedEntries.toReversed().map(({ entry, fit }) => [entry.prefecture, fit]));
  const bestFits = sortedEntries.filter(
    ({ entry, fit }) => fit >= minFit && fit === bestFitByPrefecture.get(entry.prefecture),
  );
  return bestFits.filter(({ entry }) => !entry.isClosed || !bestFits.some((other) => isReplacedBy(entry, other.entry)));
}

/** Resolves the name of one school or group. */
export function resolveSchool(printed: PrintedName, query: NameQuery, index: DirectoryIndex): SchoolResolution {
  const scoredEntries = scoreEntries(printed, query, index);
  const municipality = normalizeName(query.municipality ?? '');
  const localFits =
    municipality === '' ? [] : selectBestFits(scoredEntries.filter(({ entry }) => isLocationOf(municipality, entry)));
  const bestFits = localFits.length > 0 ? localFits : selectBestFits(scoredEntries);
  const isInOtherMunicipality =
    localFits.length === 0 &&
    /[市町村]$/.test(municipality) &&
    bestFits.some(({ entry }) => entry.municipality !== null);
  const onlyFit = bestFits.length === 1 && !isInOtherMunicipality ? bestFits[0] : undefined;
  return {
    match: onlyFit?.entry ?? null,
    fittingEntries: bestFits.map(({ entry }) => entry),
    candidates: [...new Set([...bestFits, ...scoredEntries])].map(({ entry }) => entry),
  };
}
