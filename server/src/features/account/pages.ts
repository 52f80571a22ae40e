import { CodeVerificationInput, Email } from '@wind-band/contract/auth';
import { type } from '@wind-band/contract/schema';
import type { Context } from 'hono';
import { html } from 'hono/html';
import { ApiError } from '../../http/api-error';
import type { HttpEnvironment } from '../../http/request-context';
import { getPageLocale, renderPage, type Markup } from '../../web/page';
import { createPageRoutes, limitFormSize } from '../../web/page-routes';
import { createChallenge } from '../auth/challenges';
import { DELETION_TEXTS } from './page-texts';
import { deleteAccountWithCode } from './service';

type Http = Context<HttpEnvironment>;

const REQUEST_PATH = '/account-deletion';
const CONFIRMATION_PATH = '/account-deletion/confirmation';

function renderStep(http: Http, content: Markup, errorMessage?: string): Promise<Response> {
  const { title } = DELETION_TEXTS[getPageLocale(http)];
  return renderPage(http, {
    title,
    status: errorMessage === undefined ? 200 : 400,
    body: html`<header class="masthead"><h1>${title}</h1></header>
      ${errorMessage && html`<p class="notice danger" role="alert">${errorMessage}</p>`} ${content}`,
  });
}

function buildEmailForm(http: Http, email: string): Markup {
  const texts = DELETION_TEXTS[getPageLocale(http)];
  return html`<p>${texts.introduction}</p>
    <h2>${texts.removedHeading}</h2>
    <ul>
      ${texts.removed.map((description) => html`<li>${description}</li>`)}
    </ul>
    <p>${texts.organizerWarning}</p>
    <h2>${texts.keptHeading}</h2>
    <p>${texts.kept}</p>
    <p class="notice">${texts.subscriptionNotice}</p>
    <form method="post" action="${REQUEST_PATH}">
      <label class="field">
        ${texts.email}
        <input name="email" value="${email}" inputmode="email" autocomplete="email" autocapitalize="none" required />
      </label>
      <button class="button">${texts.sendCode}</button>
    </form>`;
}

function buildCodeForm(http: Http, challengeId: string): Markup {
  const texts = DELETION_TEXTS[getPageLocale(http)];
  return html`<p>${texts.codeSent}</p>
    <form method="post" action="${CONFIRMATION_PATH}">
      <input type="hidden" name="challengeId" value="${challengeId}" />
      <label class="field">
        ${texts.code}
        <input name="code" inputmode="numeric" autocomplete="one-time-code" required />
      </label>
      <p>${texts.irreversible}</p>
      <button class="button destructive">${texts.deleteAccount}</button>
    </form>
    <a class="button secondary" href="${REQUEST_PATH}">${texts.startOver}</a>`;
}

async function requestCode(http: Http): Promise<Response> {
  const locale = getPageLocale(http);
  const emailText = new URLSearchParams(await http.req.text()).get('email') ?? '';
  const email = Email(emailText);
  if (email instanceof type.errors) {
    return renderStep(http, buildEmailForm(http, emailText), DELETION_TEXTS[locale].invalidEmail);
  }

  const { challengeId } = await createChallenge(http.var.context, { purpose: 'account_deletion', email, locale });
  return renderStep(http, buildCodeForm(http, challengeId));
}

async function confirmDeletion(http: Http): Promise<Response> {
  const texts = DELETION_TEXTS[getPageLocale(http)];
  const fields = Object.fromEntries(new URLSearchParams(await http.req.text()));
  const rejectCode = (): Promise<Response> =>
    renderStep(http, buildCodeForm(http, fields.challengeId ?? ''), texts.invalidCode);

  const input = CodeVerificationInput(fields);
  if (input instanceof type.errors) return rejectCode();
  try {
    await deleteAccountWithCode(http.var.context, input);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'INVALID_CODE') return rejectCode();
    throw error;
  }

  return renderStep(
    http,
    html`<p class="notice success" role="status">${texts.deleted}</p>
      <p>${texts.subscriptionNotice}</p>`,
  );
}

export const accountPages = createPageRoutes()
  .get(REQUEST_PATH, (http) => renderStep(http, buildEmailForm(http, '')))
  .post(REQUEST_PATH, limitFormSize, requestCode)
  .post(CONFIRMATION_PATH, limitFormSize, confirmDeletion);
