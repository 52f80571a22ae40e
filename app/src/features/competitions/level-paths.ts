import { CATEGORIES, LEVELS, type GroupResult } from '@wind-band/contract/competitions';

export const ASCENDING_LEVELS = [...LEVELS].reverse();

/** The results of one team in one year and category, from its lowest level to its highest. */
export type LevelPath = [GroupResult, ...GroupResult[]];

function getLevelIndex(result: GroupResult): number {
  return ASCENDING_LEVELS.indexOf(result.competition.level);
}

/** Scores the evidence that `later` is the next round of the team of `earlier`. 0 means that it is not. */
function scoreContinuation(earlier: GroupResult, later: GroupResult): number {
  const levelDistance = getLevelIndex(later) - getLevelIndex(earlier);
  const hasSameDivision = earlier.competition.division === later.competition.division;
  // Some prefectures hold a qualifying round and a final.
  const isLaterRound =
    levelDistance === 0 &&
    earlier.representative &&
    hasSameDivision &&
    earlier.competition.date < later.competition.date;
  if (earlier.competition.category !== later.competition.category || (levelDistance <= 0 && !isLaterRound)) return 0;

  const evidenceCount = [
    earlier.representative,
    hasSameDivision,
    earlier.freePiece !== null && earlier.freePiece === later.freePiece,
    earlier.instrumentation !== null && earlier.instrumentation === later.instrumentation,
  ].filter(Boolean).length;
  // The nearest level always wins, so that a path never skips a result.
  return evidenceCount === 0 ? 0 : (ASCENDING_LEVELS.length - levelDistance) * 10 + evidenceCount;
}

/** Maps each result to its next round. The best-supported pairs are linked first. */
function linkRounds(results: GroupResult[]): Map<GroupResult, GroupResult> {
  const pairs = results
    .flatMap((earlier) => results.map((later) => ({ earlier, later, score: scoreContinuation(earlier, later) })))
    .filter((pair) => pair.score > 0)
    .sort((left, right) => right.score - left.score);

  const nextRounds = new Map<GroupResult, GroupResult>();
  const linkedResults = new Set<GroupResult>();
  for (const { earlier, later } of pairs) {
    if (nextRounds.has(earlier) || linkedResults.has(later)) continue;
    nextRounds.set(earlier, later);
    linkedResults.add(later);
  }
  return nextRounds;
}

/** Arranges a group's results of one year into paths. A school that enters two teams has two paths. */
export function buildLevelPaths(results: GroupResult[]): LevelPath[] {
  const nextRounds = linkRounds(results);
  const laterRounds = new Set(nextRounds.values());

  function buildPath(result: GroupResult): LevelPath {
    const nextRound = nextRounds.get(result);
    return nextRound === undefined ? [result] : [result, ...buildPath(nextRound)];
  }

  const paths = results
    .filter((result) => !laterRounds.has(result))
    .map(buildPath)
    .sort((left, right) => right.length - left.length);
  return CATEGORIES.flatMap((category) => paths.filter(([first]) => first.competition.category === category));
}
