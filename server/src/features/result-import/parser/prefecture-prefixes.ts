import type { Entry } from './types';
import { parsePrefecture } from './values';

function splitPrefecturePrefix(entry: Entry): Entry {
  const [, prefix = '', groupName = ''] = /^(.{2,4})[・/／](.+)/.exec(entry.groupName) ?? [];
  const prefecture = entry.prefecture === null ? parsePrefecture(prefix) : null;
  return prefecture === null ? entry : { ...entry, prefecture, groupName };
}

/** Alone, 福島・大島中 can be a joint band. If most names of a sheet start with a prefecture, it is one in all of them. */
export function splitPrefecturePrefixes(entries: Entry[]): Entry[] {
  const splitEntries = entries.map(splitPrefecturePrefix);
  const splitCount = splitEntries.filter((entry, index) => entry !== entries[index]).length;
  const prefectureCount = splitEntries.filter((entry) => entry.prefecture !== null).length;
  return splitCount > 0 && prefectureCount > 1 && prefectureCount * 2 > entries.length ? splitEntries : entries;
}
