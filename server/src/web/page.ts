import { APP_LINK_PREFIX, APP_NAMES } from '@wind-band/contract/app-identity';
import { LOCALES, type Locale } from '@wind-band/contract/fields';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { html, raw } from 'hono/html';
import type { HttpEnvironment } from '../http/request-context';
import { STYLESHEET } from './stylesheet';

/** Markup from Hono's `html` template tag, which escapes every interpolated value. */
export type Markup = ReturnType<typeof html>;

export interface PageContent {
  title: string;
  /** Shown in link previews. */
  description?: string;
  /** The path on this server of the image shown in link previews. */
  imagePath?: string;
  /** The link path that opens the same content in the app, such as `groups/ID`. */
  appPath?: string;
  /** Search engines are kept out unless this is true. */
  isIndexed?: boolean;
  status?: number;
  /** CSS for this page only. It is not escaped, so it must be a constant. */
  extraStyles?: string;
  body: Markup;
}

// No script may run, so markup that escaping missed would still be inert. Page URLs can hold ticket codes.
const SECURITY_HEADERS = {
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
  'referrer-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

const OPEN_IN_APP_LABELS = { ja: 'アプリで開く', en: 'Open in the app' };

export function getPageLocale(http: Context): Locale {
  const language = accepts(http, {
    header: 'Accept-Language',
    supports: [...LOCALES],
    default: 'ja',
    match: (languages, config) =>
      languages.map(({ type }) => type.slice(0, 2)).find((code) => config.supports.includes(code)) ?? config.default,
  });
  return language === 'en' ? 'en' : 'ja';
}

export async function renderPage(http: Context<HttpEnvironment>, page: PageContent): Promise<Response> {
  const locale = getPageLocale(http);
  const { publicUrl } = http.var.context.config;
  const { title, description = APP_NAMES[locale], imagePath, appPath } = page;

  const document = await html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="${page.isIndexed ? 'index' : 'noindex, noarchive'}" />
        <title>${title} | ${APP_NAMES[locale]}</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="${APP_NAMES[locale]}" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:url" content="${publicUrl + http.req.path}" />
        ${imagePath && html`<meta property="og:image" content="${publicUrl + imagePath}" />`}
        <meta name="twitter:card" content="summary" />
        <link rel="icon" href="data:," />
        ${raw(`<style>${STYLESHEET}${page.extraStyles ?? ''}</style>`)}
      </head>
      <body>
        <header class="site-header">
          <span>${APP_NAMES[locale]}</span>
          ${appPath && html`<a href="${APP_LINK_PREFIX + appPath}">${OPEN_IN_APP_LABELS[locale]}</a>`}
        </header>
        <main>${page.body}</main>
      </body>
    </html>`;
  return new Response(document.toString(), {
    status: page.status ?? 200,
    headers: { ...SECURITY_HEADERS, 'content-type': 'text/html; charset=UTF-8', 'cache-control': 'no-store' },
  });
}
