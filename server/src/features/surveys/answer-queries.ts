import type { Page } from '@wind-band/contract/fields';
import type { QuestionAnswer, TextAnswer, TextAnswerQuery } from '@wind-band/contract/surveys';
import { sql } from 'kysely';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

export interface StoredAnswer {
  answers: QuestionAnswer[];
  createdAt: string;
}

interface Submission {
  surveyId: string;
  requestId: string;
  answers: QuestionAnswer[];
}

export async function insertAnswer(database: Database, submission: Submission, createdAt: Date): Promise<void> {
  await database
    .insertInto('surveyAnswer')
    .values({ ...submission, answers: toJsonb(submission.answers), createdAt })
    .execute();
}

export async function hasAnswer(database: Database, { surveyId, requestId, answers }: Submission): Promise<boolean> {
  const row = await database
    .selectFrom('surveyAnswer')
    .select('id')
    .where('surveyId', '=', surveyId)
    .where('requestId', '=', requestId)
    .where('answers', '=', toJsonb(answers))
    .executeTakeFirst();
  return row !== undefined;
}

export async function countAnswers(database: Database, surveyId: string): Promise<number> {
  const { answerCount } = await database
    .selectFrom('surveyAnswer')
    .select(({ fn }) => fn.countAll<number>().as('answerCount'))
    .where('surveyId', '=', surveyId)
    .executeTakeFirstOrThrow();
  return answerCount;
}

export async function deleteAnswers(database: Database, surveyId: string): Promise<void> {
  await database.deleteFrom('surveyAnswer').where('surveyId', '=', surveyId).execute();
}

export interface AnswerTally {
  questionIndex: number;
  /** Null in the row that counts everyone who answered the question. */
  optionIndex: number | null;
  answerCount: number;
}

export async function tallyAnswers(database: Database, surveyId: string): Promise<AnswerTally[]> {
  const { rows } = await sql<AnswerTally>`
    with question_answer as (
      select ordinality - 1 as question_index, value -> 'optionIndexes' as option_indexes
      from survey_answer, jsonb_array_elements(answers) with ordinality
      where survey_id = ${surveyId} and (value ->> 'text' <> '' or value -> 'optionIndexes' <> '[]')
    )
    select question_index, null::integer as option_index, count(*) as answer_count
    from question_answer
    group by question_index
    union all
    select question_index, value::integer, count(*)
    from question_answer, jsonb_array_elements_text(option_indexes)
    group by question_index, value`.execute(database);
  return rows;
}

/** Lists the newest answer first. */
export async function listQuestionTexts(
  database: Database,
  surveyId: string,
  { questionIndex, cursor }: TextAnswerQuery,
): Promise<Page<TextAnswer>> {
  const text = sql<string>`answers -> ${questionIndex}::integer ->> 'text'`;
  const rows = await database
    .selectFrom('surveyAnswer')
    .select(['id', 'createdAt', text.as('text')])
    .where('surveyId', '=', surveyId)
    .where(text, '!=', '')
    .where(isBelowCursor(['createdAt', 'id'], cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.createdAt, row.id]);
}

/** Yields every answer, oldest first, holding one page in memory at a time. */
export async function* iterateAnswers(database: Database, surveyId: string): AsyncGenerator<StoredAnswer> {
  let cursor: string | undefined;
  do {
    const rows = await database
      .selectFrom('surveyAnswer')
      .select(['id', 'createdAt', sql<QuestionAnswer[]>`answers`.as('answers')])
      .where('surveyId', '=', surveyId)
      .where(isAboveCursor(['createdAt', 'id'], cursor))
      .orderBy('createdAt')
      .orderBy('id')
      .limit(PAGE_QUERY_LIMIT)
      .execute();
    const page = buildPage(rows, (row) => [row.createdAt, row.id]);
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
