import type { OpenSurvey, SurveyInput, SurveyQuestion } from '@wind-band/contract/surveys';
import { sql, type SelectQueryBuilder } from 'kysely';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';

export interface StoredSurvey extends OpenSurvey {
  id: string;
  concertId: string;
  isOpen: boolean;
  isConcertPublished: boolean;
}

function selectSurvey(
  database: Database,
  concertId: string,
): SelectQueryBuilder<DB, 'survey' | 'concert', StoredSurvey> {
  return database
    .selectFrom('survey')
    .innerJoin('concert', 'concert.id', 'survey.concertId')
    .select([
      'survey.id',
      'concertId',
      'survey.revision',
      'isOpen',
      'concert.title as concertTitle',
      sql<SurveyQuestion[]>`questions`.as('questions'),
      sql<boolean>`concert.status = 'published'`.as('isConcertPublished'),
    ])
    .where('concertId', '=', concertId);
}

export function findSurvey(database: Database, concertId: string): Promise<StoredSurvey | undefined> {
  return selectSurvey(database, concertId).executeTakeFirst();
}

export function findOpenSurvey(database: Database, concertId: string): Promise<StoredSurvey | undefined> {
  return selectSurvey(database, concertId)
    .where('isOpen', '=', true)
    .where('concert.status', '=', 'published')
    .executeTakeFirst();
}

/** Until the transaction ends, no other request can answer the survey or change its questions. */
export function lockSurvey(transaction: Database, concertId: string): Promise<StoredSurvey | undefined> {
  return selectSurvey(transaction, concertId).forUpdate('survey').executeTakeFirst();
}

/** Takes the same row lock as lockSurvey. Returns undefined if the survey already has these questions. */
export function upsertSurvey(
  transaction: Database,
  { concertId, questions }: SurveyInput,
): Promise<{ id: string; revision: number } | undefined> {
  return transaction
    .insertInto('survey')
    .values({ concertId, questions: toJsonb(questions) })
    .onConflict((conflict) =>
      conflict
        .column('concertId')
        .doUpdateSet({ questions: toJsonb(questions), revision: sql`survey.revision + 1` })
        .whereRef('survey.questions', '!=', 'excluded.questions'),
    )
    .returning(['id', 'revision'])
    .executeTakeFirst();
}

export async function updateSurveyState(database: Database, surveyId: string, isOpen: boolean): Promise<void> {
  await database.updateTable('survey').set({ isOpen }).where('id', '=', surveyId).execute();
}
