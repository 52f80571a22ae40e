import { oc } from '@orpc/contract';
import { ConcertReference } from './concerts';
import { Cursor, Id, Integer, NoContent, Revision, Text, Timestamp } from './fields';
import { type } from './schema';

export const MAX_QUESTION_COUNT = 10;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 30;
export const MAX_ANSWER_TEXT_LENGTH = 1000;
export const MAX_ANSWER_COUNT = 5000;
const MAX_QUESTION_LENGTH = 200;
export const MAX_OPTION_LENGTH = 100;

export const SURVEYS_ERRORS = {
  SURVEY_ANSWER_EMPTY: 400,
  SURVEY_CLOSED: 409,
  SURVEY_CHANGED: 409,
  SURVEY_HAS_ANSWERS: 409,
} as const;

export const QUESTION_KINDS = ['singleChoice', 'multipleChoice', 'rating', 'text'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export function isChoiceKind(kind: QuestionKind): boolean {
  return kind === 'singleChoice' || kind === 'multipleChoice';
}

export const QuestionFields = type({
  kind: type.enumerated(...QUESTION_KINDS),
  text: Text.to(`1 <= string <= ${MAX_QUESTION_LENGTH}`),
  options: Text.to(`1 <= string <= ${MAX_OPTION_LENGTH}`).array().atMostLength(MAX_OPTION_COUNT),
  isRequired: 'boolean',
});

/** `options` is empty unless the question is a single or multiple choice. */
export const SurveyQuestion = QuestionFields.narrow(
  ({ kind, options }, context) =>
    (isChoiceKind(kind) ? options.length >= MIN_OPTION_COUNT : options.length === 0) ||
    context.mustBe(`a choice with at least ${MIN_OPTION_COUNT} options, or another kind with none`),
);
export type SurveyQuestion = typeof SurveyQuestion.infer;

const RATING_LABELS = ['1', '2', '3', '4', '5'];

/** Returns what a respondent chooses from. A rating is a single choice of 1 to 5. */
export function getOptionLabels(question: SurveyQuestion): string[] {
  return question.kind === 'rating' ? RATING_LABELS : question.options;
}

/** The answer to one question: indexes into its option labels, or its text. Both are empty if it was skipped. */
const QuestionAnswer = type({
  optionIndexes: type('number.integer >= 0').array().atMostLength(MAX_OPTION_COUNT),
  text: Text.to(`string <= ${MAX_ANSWER_TEXT_LENGTH}`),
});
export type QuestionAnswer = typeof QuestionAnswer.infer;

export const SKIPPED_ANSWER: QuestionAnswer = { optionIndexes: [], text: '' };

export function isSkippedAnswer({ optionIndexes, text }: QuestionAnswer): boolean {
  return optionIndexes.length === 0 && text.trim() === '';
}

type AnswerError = 'required' | 'tooLong' | 'invalid';

/** Returns why `answer` does not fit `question`, or null if it does. */
export function findAnswerError(question: SurveyQuestion, answer: QuestionAnswer): AnswerError | null {
  const { optionIndexes } = answer;
  const text = answer.text.trim();
  if (isSkippedAnswer(answer)) return question.isRequired ? 'required' : null;
  if (text.length > MAX_ANSWER_TEXT_LENGTH) return 'tooLong';

  const selectedLabels = getOptionLabels(question).filter((_label, optionIndex) => optionIndexes.includes(optionIndex));
  if (selectedLabels.length !== optionIndexes.length) return 'invalid';
  if (question.kind !== 'multipleChoice' && optionIndexes.length > 1) return 'invalid';
  if (question.kind !== 'text' && text !== '') return 'invalid';
  return null;
}

export const SurveyInput = type({
  concertId: Id,
  expectedRevision: Revision,
  questions: SurveyQuestion.array().atLeastLength(1).atMostLength(MAX_QUESTION_COUNT),
});
export type SurveyInput = typeof SurveyInput.infer;

/** A request that repeats the `requestId` and `answers` of an earlier one is a retry and stores nothing. */
export const SurveyAnswerInput = type({
  concertId: Id,
  requestId: Id,
  revision: Integer.to('number.integer >= 1'),
  answers: QuestionAnswer.array().atMostLength(MAX_QUESTION_COUNT),
});
export type SurveyAnswerInput = typeof SurveyAnswerInput.infer;

const OpenSurvey = type({ concertTitle: 'string', revision: 'number', questions: QuestionFields.array() });
export type OpenSurvey = typeof OpenSurvey.infer;

/** `answerCount` leaves out those who skipped the question. `optionCounts` follows the question's option labels. */
const QuestionResult = type({ question: QuestionFields, answerCount: 'number', optionCounts: 'number[]' });
export type QuestionResult = typeof QuestionResult.infer;

/** `results` is empty until the organizer saves questions. */
const SurveyOverview = type({
  revision: 'number',
  isOpen: 'boolean',
  isConcertPublished: 'boolean',
  answerCount: 'number',
  results: QuestionResult.array(),
});
export type SurveyOverview = typeof SurveyOverview.infer;

const TextAnswer = type({ id: 'string', text: 'string', createdAt: Timestamp });
export type TextAnswer = typeof TextAnswer.infer;

const TextAnswerQuery = type({
  concertId: Id,
  questionIndex: Integer.to(`0 <= number.integer < ${MAX_QUESTION_COUNT}`),
  'cursor?': Cursor,
});
export type TextAnswerQuery = typeof TextAnswerQuery.infer;

const ORGANIZER_PATH = '/organizer/concerts/{concertId}/survey';

export const surveysContract = {
  getOpen: oc
    .route({ method: 'GET', path: '/public/concerts/{concertId}/survey' })
    .input(ConcertReference)
    .output(type({ survey: OpenSurvey.or('null') })),
  answer: oc
    .route({ method: 'POST', path: '/concerts/{concertId}/survey/answers' })
    .input(SurveyAnswerInput)
    .output(NoContent),
  getOverview: oc.route({ method: 'GET', path: ORGANIZER_PATH }).input(ConcertReference).output(SurveyOverview),
  save: oc.route({ method: 'PUT', path: ORGANIZER_PATH }).input(SurveyInput).output(NoContent),
  open: oc
    .route({ method: 'POST', path: `${ORGANIZER_PATH}/open` })
    .input(ConcertReference)
    .output(NoContent),
  close: oc
    .route({ method: 'POST', path: `${ORGANIZER_PATH}/close` })
    .input(ConcertReference)
    .output(NoContent),
  listTextAnswers: oc
    .route({ method: 'GET', path: `${ORGANIZER_PATH}/text-answers` })
    .input(TextAnswerQuery)
    .output(type({ items: TextAnswer.array(), nextCursor: 'string | null' })),
  deleteAnswers: oc
    .route({ method: 'DELETE', path: `${ORGANIZER_PATH}/answers` })
    .input(ConcertReference)
    .output(NoContent),
};
