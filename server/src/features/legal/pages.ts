import type { Context } from 'hono';
import { html } from 'hono/html';
import type { HttpEnvironment } from '../../http/request-context';
import { getPageLocale, renderPage, type Markup } from '../../web/page';
import { createPageRoutes } from '../../web/page-routes';
import { COMMERCIAL_NOTICE } from './commercial-notice';
import type { LocalizedDocument, TextBlock } from './legal-document';
import { PRIVACY_POLICY } from './privacy-policy';
import { TERMS } from './terms';

const OPERATOR_FIELDS = ['name', 'representative', 'address', 'phone', 'email'] as const;

const TEXTS = {
  ja: {
    operator: '運営者',
    name: '事業者名',
    representative: '代表者',
    address: '所在地',
    phone: '電話番号',
    email: 'メールアドレス',
    accountDeletion: 'アカウント削除ページ',
  },
  en: {
    operator: 'Operator',
    name: 'Business name',
    representative: 'Representative',
    address: 'Address',
    phone: 'Phone',
    email: 'Email',
    accountDeletion: 'Account deletion page',
  },
};

function buildBlock(block: TextBlock): Markup {
  if (typeof block === 'string') return html`<p>${block}</p>`;
  return html`<ul>
    ${block.map((item) => html`<li><p>${item}</p></li>`)}
  </ul>`;
}

function renderDocument(http: Context<HttpEnvironment>, document: LocalizedDocument): Promise<Response> {
  const locale = getPageLocale(http);
  const { title, sections } = document[locale];
  const texts = TEXTS[locale];
  const { operator } = http.var.context.config;

  return renderPage(http, {
    title,
    isIndexed: true,
    extraStyles: 'ul { padding-left: 1.25rem; }',
    body: html`<header class="masthead"><h1>${title}</h1></header>
      ${Object.entries(sections).map(
        ([heading, blocks]) =>
          html`<h2>${heading}</h2>
            ${blocks.map(buildBlock)}`,
      )}
      <h2>${texts.operator}</h2>
      <ul class="list">
        ${OPERATOR_FIELDS.map(
          (field) =>
            html`<li>
              <p class="caption">${texts[field]}</p>
              <p>${operator[field]}</p>
            </li>`,
        )}
      </ul>
      <a class="button secondary" href="/account-deletion">${texts.accountDeletion}</a>`,
  });
}

export const legalPages = createPageRoutes()
  .get('/terms', (http) => renderDocument(http, TERMS))
  .get('/privacy', (http) => renderDocument(http, PRIVACY_POLICY))
  .get('/commercial-notice', (http) => renderDocument(http, COMMERCIAL_NOTICE));
