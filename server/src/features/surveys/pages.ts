import { randomUUID } from 'node:crypto';
import { ERROR_STATUSES, type ErrorCode } from '@wind-band/contract/errors';
import { Id } from '@wind-band/contract/fields';
import { type } from '@wind-band/contract/schema';
import { SurveyAnswerInput } from '@wind-band/contract/surveys';
import type { Context } from 'hono';
import { html } from 'hono/html';
import { ApiError } from '../../http/api-error';
import type { HttpEnvironment } from '../../http/request-context';
import { getPageLocale, renderPage, type Markup } from '../../web/page';
import { createPageRoutes, limitFormSize, parsePathParameter } from '../../web/page-routes';
import { answerSurvey } from './answer-service';
import { PAGE_TEXTS } from './page-texts';
import { findSurvey, type StoredSurvey } from './queries';
import {
  parseSurveyForm,
  renderSurveyForm,
  renderUnsentTexts,
  SURVEY_FORM_STYLES,
  type SurveyForm,
} from './survey-form';

type PageRequest = Context<HttpEnvironment, '/concerts/:concertId'>;

async function getRequestedSurvey(http: PageRequest): Promise<StoredSurvey> {
  const concertId = parsePathParameter(Id, http.req.param('concertId'));
  const survey = await findSurvey(http.var.context.database, concertId);
  if (!survey?.isConcertPublished) throw new ApiError('NOT_FOUND', `concertId=${concertId} has no public survey`);
  return survey;
}

function renderFrame(
  http: PageRequest,
  survey: StoredSurvey,
  content: Markup,
  errorCode?: ErrorCode,
): Promise<Response> {
  const texts = PAGE_TEXTS[getPageLocale(http)];
  return renderPage(http, {
    title: `${texts.title} – ${survey.concertTitle}`,
    description: texts.anonymous,
    appPath: `concerts/${survey.concertId}/survey`,
    status: errorCode && ERROR_STATUSES[errorCode],
    extraStyles: SURVEY_FORM_STYLES,
    body: html`<header class="masthead">
        <p class="overline">${texts.title}</p>
        <h1>${survey.concertTitle}</h1>
      </header>
      ${content}
      <a class="button secondary" href="/concerts/${survey.concertId}">${texts.concertLink}</a>`,
  });
}

function renderFormPage(http: PageRequest, survey: StoredSurvey, form: SurveyForm): Promise<Response> {
  const texts = PAGE_TEXTS[getPageLocale(http)];
  const content = survey.isOpen
    ? renderSurveyForm(survey, form, texts)
    : html`<p class="notice" role="alert">${texts.closed}</p>
        ${renderUnsentTexts(form, texts)}`;
  return renderFrame(http, survey, content, form.errorCode);
}

export const surveysPages = createPageRoutes()
  .get('/concerts/:concertId/survey', async (http) => {
    const survey = await getRequestedSurvey(http);
    return renderFormPage(http, survey, { requestId: randomUUID(), revision: String(survey.revision), answers: [] });
  })
  .post('/concerts/:concertId/survey', limitFormSize, async (http) => {
    const survey = await getRequestedSurvey(http);
    const { concertId, questions } = survey;
    const form = parseSurveyForm(await http.req.text());
    const input = SurveyAnswerInput({ ...form, concertId, answers: form.answers.slice(0, questions.length) });
    if (input instanceof type.errors) return renderFormPage(http, survey, { ...form, errorCode: 'INVALID_INPUT' });

    try {
      await answerSurvey(http.var.context, input);
      return http.redirect(`/concerts/${concertId}/survey/thanks`, 303);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return renderFormPage(http, survey, { ...form, errorCode: error.code });
    }
  })
  .get('/concerts/:concertId/survey/thanks', async (http) => {
    const texts = PAGE_TEXTS[getPageLocale(http)];
    return renderFrame(http, await getRequestedSurvey(http), html`<p class="notice success">${texts.thanks}</p>`);
  });
