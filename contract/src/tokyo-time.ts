export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Tokyo has had no daylight saving time since 1951.
const TOKYO_OFFSET_MS = 9 * HOUR_MS;

function formatTokyoIsoString(instant: Date): string {
  return new Date(instant.getTime() + TOKYO_OFFSET_MS).toISOString();
}

/** Returns the date of `instant` in Asia/Tokyo, as YYYY-MM-DD. */
export function getTokyoDate(instant: Date): string {
  return formatTokyoIsoString(instant).slice(0, 10);
}

/** Returns the time of `instant` in Asia/Tokyo, as HH:MM. */
export function getTokyoTime(instant: Date): string {
  return formatTokyoIsoString(instant).slice(11, 16);
}

/** Returns the instant at which `date` (YYYY-MM-DD) starts in Asia/Tokyo. */
export function getTokyoDayStart(date: string): Date {
  return new Date(`${date}T00:00:00+09:00`);
}

/** Returns the date `dayCount` days after `date`; both are YYYY-MM-DD. */
export function addDays(date: string, dayCount: number): string {
  return getTokyoDate(new Date(getTokyoDayStart(date).getTime() + dayCount * DAY_MS));
}

/** Returns the school year (年度) of `date` (YYYY-MM-DD), which runs from April to March. */
export function getSchoolYear(date: string): number {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  return month >= 4 ? year : year - 1;
}
