import type { Page } from '@wind-band/contract/fields';
import {
  getOptionLabels,
  type QuestionResult,
  type SurveyInput,
  type SurveyOverview,
  type SurveyQuestion,
  type TextAnswer,
  type TextAnswerQuery,
} from '@wind-band/contract/surveys';
import type { UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { requireActiveOrganizer, requireOrganizer } from '../organizers/access';
import { requireConsecutiveRevision } from '../organizers/revision';
import { generateAnswerCsv } from './answer-csv';
import {
  countAnswers,
  deleteAnswers,
  iterateAnswers,
  listQuestionTexts,
  tallyAnswers,
  type AnswerTally,
} from './answer-queries';
import { findSurvey, updateSurveyState, upsertSurvey, type StoredSurvey } from './queries';

const EMPTY_OVERVIEW: SurveyOverview = {
  revision: 0,
  isOpen: false,
  isConcertPublished: false,
  answerCount: 0,
  results: [],
};

async function getSurvey(database: Database, concertId: string): Promise<StoredSurvey> {
  const survey = await findSurvey(database, concertId);
  if (survey === undefined) throw new ApiError('NOT_FOUND', `concertId=${concertId} has no survey`);
  return survey;
}

function buildResults(questions: SurveyQuestion[], tallies: AnswerTally[]): QuestionResult[] {
  const getCount = (questionIndex: number, optionIndex: number | null): number =>
    tallies.find((tally) => tally.questionIndex === questionIndex && tally.optionIndex === optionIndex)?.answerCount ??
    0;

  return questions.map((question, questionIndex) => ({
    question,
    answerCount: getCount(questionIndex, null),
    optionCounts: getOptionLabels(question).map((_label, optionIndex) => getCount(questionIndex, optionIndex)),
  }));
}

export async function getSurveyOverview(context: UserContext, concertId: string): Promise<SurveyOverview> {
  await requireOrganizer(context, concertId);

  const survey = await findSurvey(context.database, concertId);
  if (survey === undefined) return EMPTY_OVERVIEW;
  return {
    revision: survey.revision,
    isOpen: survey.isOpen,
    isConcertPublished: survey.isConcertPublished,
    results: buildResults(survey.questions, await tallyAnswers(context.database, survey.id)),
    answerCount: await countAnswers(context.database, survey.id),
  };
}

export async function saveSurvey(context: UserContext, input: SurveyInput): Promise<void> {
  await requireActiveOrganizer(context, input.concertId);

  await context.database.transaction().execute(async (transaction) => {
    const changedSurvey = await upsertSurvey(transaction, input);
    if (changedSurvey === undefined) return;

    if ((await countAnswers(transaction, changedSurvey.id)) > 0) {
      throw new ApiError('SURVEY_HAS_ANSWERS', `surveyId=${changedSurvey.id} has answers to its current questions`);
    }
    requireConsecutiveRevision(input.expectedRevision, changedSurvey.revision);
  });
}

export async function openSurvey(context: UserContext, concertId: string): Promise<void> {
  await requireActiveOrganizer(context, concertId);
  const survey = await getSurvey(context.database, concertId);
  await updateSurveyState(context.database, survey.id, true);
}

export async function closeSurvey(context: UserContext, concertId: string): Promise<void> {
  await requireOrganizer(context, concertId);
  const survey = await getSurvey(context.database, concertId);
  await updateSurveyState(context.database, survey.id, false);
}

export async function listTextAnswers(context: UserContext, query: TextAnswerQuery): Promise<Page<TextAnswer>> {
  await requireOrganizer(context, query.concertId);
  const survey = await getSurvey(context.database, query.concertId);
  return listQuestionTexts(context.database, survey.id, query);
}

export async function deleteSurveyAnswers(context: UserContext, concertId: string): Promise<void> {
  await requireActiveOrganizer(context, concertId);
  const survey = await getSurvey(context.database, concertId);
  await deleteAnswers(context.database, survey.id);
}

export async function exportAnswerCsv(context: UserContext, concertId: string): Promise<AsyncIterable<Buffer>> {
  await requireOrganizer(context, concertId);
  const survey = await getSurvey(context.database, concertId);
  return generateAnswerCsv(survey.questions, iterateAnswers(context.database, survey.id));
}
