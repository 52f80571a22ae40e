import { splitWords } from './text';
import type { Line } from './types';
import { ORIGIN_PATTERN } from './vocabulary/places';

/** A sheet sends bands to one next stage, so several different labels such as 関西代表 say where they come from. */
export function hasOriginLabels(lines: Line[]): boolean {
  const firstWords = lines.flatMap((line) => splitWords(line.text).slice(0, 1));
  return new Set(firstWords.filter((word) => ORIGIN_PATTERN.test(word))).size > 1;
}
