import type { ErrorCode } from '@wind-band/contract/errors';
import {
  findAnswerError,
  getOptionLabels,
  MAX_QUESTION_COUNT,
  SKIPPED_ANSWER,
  type OpenSurvey,
  type QuestionAnswer,
  type SurveyQuestion,
} from '@wind-band/contract/surveys';
import { html } from 'hono/html';
import type { Markup } from '../../web/page';
import type { PageTexts } from './page-texts';

export const SURVEY_FORM_STYLES = `
.question { min-width: 0; margin: 1.75rem 0; padding: 0; border: 0; }
.question legend { padding: 0; font-weight: 700; }
.question p { margin: 0 0 .5rem; }
.question .overline { white-space: nowrap; }
.options { display: grid; gap: .375rem; }
.options.rating { grid-template-columns: repeat(5, 1fr); }
.option { display: flex; align-items: center; gap: .75rem; min-height: 3rem; padding: .5rem .75rem; border: 1px solid var(--control-border); border-radius: 6px; background: var(--surface); }
.option:has(:checked) { border-color: var(--accent); background: var(--accent-surface); }
.option input { flex: none; width: 1.25rem; height: 1.25rem; margin: 0; accent-color: var(--accent); }
.rating .option { flex-direction: column-reverse; gap: .125rem; padding: .375rem 0 .625rem; }
`;

export interface SurveyForm {
  /** Stays the same through every submission of one form, so the form answers once. */
  requestId: string;
  revision: string;
  answers: QuestionAnswer[];
  errorCode?: ErrorCode;
}

/** Returns MAX_QUESTION_COUNT answers, because the form can come from a revision with other questions. */
export function parseSurveyForm(body: string): SurveyForm {
  const fields = new URLSearchParams(body);
  return {
    requestId: fields.get('requestId') ?? '',
    revision: fields.get('revision') ?? '',
    answers: Array.from({ length: MAX_QUESTION_COUNT }, (_value, questionIndex) => ({
      optionIndexes: fields.getAll(`options${questionIndex}`).map(Number),
      text: (fields.get(`text${questionIndex}`) ?? '').replaceAll('\r\n', '\n'),
    })),
  };
}

function renderInputs(question: SurveyQuestion, questionIndex: number, answer: QuestionAnswer): Markup {
  if (question.kind === 'text') {
    return html`<textarea name="text${questionIndex}" rows="5" aria-label="${question.text}">${answer.text}</textarea>`;
  }

  const inputType = question.kind === 'multipleChoice' ? 'checkbox' : 'radio';
  const renderOption = (label: string, optionIndex: number): Markup =>
    html`<label class="option">
      <input
        type="${inputType}"
        name="options${questionIndex}"
        value="${optionIndex}"
        ${answer.optionIndexes.includes(optionIndex) && 'checked'}
      />
      ${label}
    </label>`;
  return html`<div class="options ${question.kind}">${getOptionLabels(question).map(renderOption)}</div>`;
}

function renderQuestion(question: SurveyQuestion, questionIndex: number, form: SurveyForm, texts: PageTexts): Markup {
  const answer = form.answers[questionIndex] ?? SKIPPED_ANSWER;
  const error = form.errorCode === 'INVALID_INPUT' ? findAnswerError(question, answer) : null;
  return html`<fieldset class="question">
    <legend>
      ${questionIndex + 1}. ${question.text}
      ${question.isRequired && html`<span class="overline">${texts.required}</span>`}
    </legend>
    <p class="${error ? 'field-error' : 'caption'}">
      ${error ? texts.answerErrors[error] : texts.hints[question.kind]}
    </p>
    ${renderInputs(question, questionIndex, answer)}
  </fieldset>`;
}

function describeError(errorCode: ErrorCode, texts: PageTexts): string {
  const messages: Partial<Record<ErrorCode, string>> = {
    SURVEY_ANSWER_EMPTY: texts.empty,
    SURVEY_CHANGED: texts.changed,
    SURVEY_CLOSED: texts.closed,
    RATE_LIMITED: texts.rateLimited,
  };
  return messages[errorCode] ?? texts.invalid;
}

function renderFields(survey: OpenSurvey, form: SurveyForm, texts: PageTexts): Markup {
  return html`<form method="post">
    ${form.errorCode && html`<p class="notice danger" role="alert">${describeError(form.errorCode, texts)}</p>`}
    <p class="caption">${texts.anonymous}</p>
    <input type="hidden" name="requestId" value="${form.requestId}" />
    <input type="hidden" name="revision" value="${survey.revision}" />
    ${survey.questions.map((question, questionIndex) => renderQuestion(question, questionIndex, form, texts))}
    <button class="button">${texts.send}</button>
  </form>`;
}

/** Shows the submitted free text where no field can hold it any more, so that the respondent can copy it. */
export function renderUnsentTexts(form: SurveyForm, texts: PageTexts): Markup | null {
  const writtenAnswers = form.answers.filter((answer) => answer.text !== '');
  if (writtenAnswers.length === 0) return null;
  return html`<h2>${texts.unsentText}</h2>
    ${writtenAnswers.map((answer) => html`<p class="multiline">${answer.text}</p>`)}`;
}

export function renderSurveyForm(survey: OpenSurvey, form: SurveyForm, texts: PageTexts): Markup {
  if (form.revision === String(survey.revision)) return renderFields(survey, form, texts);

  // Answers to another revision would appear under the wrong questions.
  const emptyForm: SurveyForm = { ...form, answers: [], errorCode: 'SURVEY_CHANGED' };
  return html`${renderUnsentTexts(form, texts)} ${renderFields(survey, emptyForm, texts)}`;
}
