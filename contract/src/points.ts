import { MEDALS, type Medal } from './account';

export const POINTS_BY_KIND = { result: 10, program: 5, flyer: 5 } as const;

export const MIN_POINTS_BY_MEDAL: Record<Medal, number> = {
  none: 0,
  participation: 1,
  bronze: 50,
  silver: 150,
  gold: 400,
};

export function getMedalForPoints(points: number): Medal {
  return MEDALS.filter((medal) => points >= MIN_POINTS_BY_MEDAL[medal]).at(-1) ?? 'none';
}

/** Returns null for the highest medal. */
export function findNextMedal(medal: Medal): Medal | null {
  return MEDALS[MEDALS.indexOf(medal) + 1] ?? null;
}
