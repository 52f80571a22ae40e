import { addWarning, getBlockKey } from './entries';
import { splitWords } from './text';
import type { Entry, Line, OutcomeWord } from './types';
import { parseOriginPrefecture } from './values';
import { ORIGIN_PATTERN } from './vocabulary/places';

/** True if lines start with several different words such as 関西代表, which then cannot all name the next stage. */
export function hasOriginLabels(lines: Line[]): boolean {
  const firstWords = lines.flatMap((line) => splitWords(line.text).slice(0, 1));
  return new Set(firstWords.filter((word) => ORIGIN_PATTERN.test(word))).size > 1;
}

function findOriginWord({ outcomeWords }: Entry): OutcomeWord | undefined {
  return outcomeWords.find((word) => ORIGIN_PATTERN.test(word.text));
}

/** A block sends its bands to one next stage, so several different words such as 福島県代表 say where they come from. */
function markOrigins(entries: Entry[]): Entry[] {
  const originsByBlockKey = new Map(entries.map((entry) => [getBlockKey(entry), new Set<string>()]));
  for (const entry of entries) {
    const originWord = findOriginWord(entry);
    if (originWord !== undefined) originsByBlockKey.get(getBlockKey(entry))?.add(originWord.text);
  }
  return entries.map((entry) => {
    const originWord = findOriginWord(entry);
    if (originWord === undefined || originsByBlockKey.get(getBlockKey(entry))?.size === 1) return entry;
    return {
      ...entry,
      outcomeWords: entry.outcomeWords.filter((word) => word !== originWord),
      prefecture: entry.prefecture ?? parseOriginPrefecture(originWord.text),
      hasOrigin: true,
    };
  });
}

/** On every row of a block, 山形県代表 says where the band comes from. On a few rows, it says that they advance. */
export function resolveOrigins(sheetEntries: Entry[]): Entry[] {
  const entries = markOrigins(sheetEntries);
  const mixedBlockKeys = new Set(entries.filter((entry) => !entry.hasOrigin).map(getBlockKey));
  return entries.map((entry) => {
    if (!entry.hasOrigin || !mixedBlockKeys.has(getBlockKey(entry))) return entry;
    const outcomeWords = entry.outcomeWords.concat({ kind: 'representative', text: '代表' });
    return addWarning({ ...entry, outcomeWords }, 'GUESSED_ADVANCEMENT');
  });
}
