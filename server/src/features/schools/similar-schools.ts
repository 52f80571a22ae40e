import type { MatchTarget } from '@wind-band/contract/groups';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { parseListedName, type ListedName } from './matching/listed-name';
import type { Interpretation } from './matching/printed-name';
import { listPrintedNames, type ParsedQuery } from './matching/resolve-name';

const MAX_QUERY_COUNT = 50;
const MAX_SIMILAR_SCHOOL_COUNT = 4;

/** One character is part of too many names to suggest a school. */
function listInterpretations(query: ParsedQuery): Interpretation[] {
  return listPrintedNames(query)
    .flatMap((name) => name.interpretations)
    .filter(({ properName, kinds }) => properName.length > 1 && kinds.length > 0);
}

/** True if the listed proper name has the printed one's characters in order: 滝二 in 滝川第二. */
function isShortenedName(printed: Interpretation, { kind, properName }: ListedName): boolean {
  let startIndex = 0;
  for (const character of printed.properName) {
    startIndex = properName.indexOf(character, startIndex) + 1;
    if (startIndex === 0) return false;
  }
  return kind !== null && printed.kinds.includes(kind);
}

/** Lists the schools whose name has every character of one of the queries' proper names. */
function listSchoolsWithCharacters(database: Database, queries: ParsedQuery[]): Promise<MatchTarget[]> {
  const properNames = [...new Set(queries.flatMap(listInterpretations).map(({ properName }) => properName))];
  const prefectures = [...new Set(queries.flatMap((query) => query.prefectures))];
  const groupIds = sql`
    select unnest(array(select id from band_group where string_to_array(search_text, null) @> string_to_array(proper_name, null)))
    from unnest((select ${properNames}::text[])) as proper_name`;
  return database
    .selectFrom('bandGroup')
    .select(['id', 'schoolCode', 'name', 'prefecture', 'municipality', 'type'])
    .where('id', '=', sql<string>`any(array(${groupIds}))`)
    .where('prefecture', '=', sql<Prefecture>`any(${prefectures})`)
    .orderBy('hasActivity', 'desc')
    .orderBy('name')
    .execute();
}

/**
 * Suggests schools, the closest first, for names that matched nothing. A query without prefectures gets none, and
 * the result ends after MAX_QUERY_COUNT queries.
 */
export async function listSimilarSchools(database: Database, allQueries: ParsedQuery[]): Promise<MatchTarget[][]> {
  const queries = allQueries.slice(0, MAX_QUERY_COUNT);
  if (queries.every((query) => query.prefectures.length === 0)) return [];

  const schools = (await listSchoolsWithCharacters(database, queries))
    .map((school) => ({ school, listed: parseListedName(school.name, school) }))
    .sort((left, right) => left.listed.properName.length - right.listed.properName.length);

  return queries.map((query) => {
    const interpretations = listInterpretations(query);
    return schools
      .filter(({ school }) => query.prefectures.includes(school.prefecture))
      .filter(({ listed }) => interpretations.some((printed) => isShortenedName(printed, listed)))
      .slice(0, MAX_SIMILAR_SCHOOL_COUNT)
      .map(({ school }) => school);
  });
}
