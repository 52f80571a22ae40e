import { createHash } from 'node:crypto';
import type { CompetitionFields } from '@wind-band/contract/competitions';
import { normalizeDivision } from '@wind-band/contract/division';
import { MAX_PERFORMANCE_COUNT } from '@wind-band/contract/performances';
import { normalizeSearchText } from '../../groups/search-text';
import type { ArchiveRow } from './archive-file';

export interface ArchiveCompetition extends Pick<ArchiveRow, 'year' | 'hasDate'> {
  /** Identifies the competition across runs. */
  key: string;
  fields: CompetitionFields;
  rows: ArchiveRow[];
}

function buildCompetitionKey({ date, category, level, name, division, prefectures }: CompetitionFields): string {
  const parts = [date, category, level, normalizeSearchText(name), normalizeDivision(division), prefectures.toSorted()];
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

/** Groups rows by competition. The venue and source of a competition are those of its first row. */
export function groupByCompetition(rows: ArchiveRow[]): ArchiveCompetition[] {
  const competitions = new Map<string, ArchiveCompetition>();
  for (const row of rows) {
    const key = buildCompetitionKey(row.competition);
    const competition = competitions.get(key) ?? {
      key,
      year: row.year,
      hasDate: row.hasDate,
      fields: row.competition,
      rows: [],
    };
    if (competition.rows.length === MAX_PERFORMANCE_COUNT) {
      throw new Error(`line ${row.lineNumber}: a competition can have at most ${MAX_PERFORMANCE_COUNT} rows`);
    }
    competition.rows.push(row);
    competitions.set(key, competition);
  }
  return [...competitions.values()];
}
