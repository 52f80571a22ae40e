import {
  findAnswerError,
  isSkippedAnswer,
  MAX_ANSWER_COUNT,
  SKIPPED_ANSWER,
  type QuestionAnswer,
  type SurveyAnswerInput,
  type SurveyQuestion,
} from '@wind-band/contract/surveys';
import type { RequestContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { countAnswers, hasAnswer, insertAnswer } from './answer-queries';
import { lockSurvey } from './queries';

/** Counted per concert. An audience answers within minutes, and many share the hall's network. */
const ANSWERS_PER_ADDRESS: RateLimit = {
  name: 'survey_answers_per_address',
  maxCount: 500,
  windowSeconds: HOUR_SECONDS,
};

function validateAnswers(questions: SurveyQuestion[], answers: QuestionAnswer[]): void {
  if (answers.length !== questions.length) {
    throw new ApiError('INVALID_INPUT', `answers has length=${answers.length}, expected ${questions.length}`);
  }
  for (const [questionIndex, question] of questions.entries()) {
    const error = findAnswerError(question, answers[questionIndex] ?? SKIPPED_ANSWER);
    if (error !== null) throw new ApiError('INVALID_INPUT', `answers.${questionIndex} has error=${error}`);
  }
  if (answers.every(isSkippedAnswer)) throw new ApiError('SURVEY_ANSWER_EMPTY', 'every element of answers is empty');
}

export async function answerSurvey(context: RequestContext, input: SurveyAnswerInput): Promise<void> {
  const { concertId, requestId, revision, answers } = input;
  await context.rateLimiter.consume(ANSWERS_PER_ADDRESS, `${concertId} ${context.clientAddress}`);

  await context.database.transaction().execute(async (transaction) => {
    const survey = await lockSurvey(transaction, concertId);
    if (!survey?.isConcertPublished) throw new ApiError('NOT_FOUND', `concertId=${concertId} has no public survey`);
    const submission = { surveyId: survey.id, requestId, answers };
    if (await hasAnswer(transaction, submission)) return;

    if (!survey.isOpen || (await countAnswers(transaction, survey.id)) >= MAX_ANSWER_COUNT) {
      throw new ApiError('SURVEY_CLOSED', `the survey is closed or has ${MAX_ANSWER_COUNT} answers`);
    }
    if (revision !== survey.revision) {
      throw new ApiError('SURVEY_CHANGED', `revision=${revision}, expected ${survey.revision}`);
    }
    validateAnswers(survey.questions, answers);
    await insertAnswer(transaction, submission, context.clock.getCurrentTime());
  });
}
