import { type, type ArkErrors } from '@wind-band/contract/schema';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { ApiError } from '../http/api-error';
import { limitBodySize } from '../http/body-limit';
import { toApiError } from '../http/error-mapping';
import type { HttpEnvironment } from '../http/request-context';
import { getPageLocale, renderPage } from './page';

const MAX_FORM_BODY_BYTES = 256 * 1024;

const ERROR_TEXTS = {
  ja: {
    notFound: 'ページが見つかりません。公開が終了したか、URLが正しくない可能性があります。',
    rateLimited: '操作の回数が上限に達しました。しばらく待ってからお試しください。',
    other: 'ページを表示できませんでした。前のページに戻って、もう一度お試しください。',
  },
  en: {
    notFound: 'This page was not found. It may no longer be public, or the address may be wrong.',
    rateLimited: 'Too many attempts. Wait a while and try again.',
    other: 'The page could not be shown. Go back and try again.',
  },
};

/** Put this before the handler of every form submission. */
export const limitFormSize = limitBodySize(MAX_FORM_BODY_BYTES);

/** Creates a router whose errors are rendered as a page instead of JSON. */
export function createPageRoutes(): Hono<HttpEnvironment> {
  return new Hono<HttpEnvironment>().onError((error, http) => {
    const { status } = toApiError(error, http.var.context.logger);
    const texts = ERROR_TEXTS[getPageLocale(http)];
    const message = { 404: texts.notFound, 429: texts.rateLimited }[status] ?? texts.other;
    return renderPage(http, {
      title: String(status),
      status,
      body: html`<p class="notice">${message}</p>`,
    });
  });
}

/** Validates a parameter from a plain route's path. An invalid one means that the resource does not exist. */
export function parsePathParameter<Value>(schema: (data: unknown) => Value | ArkErrors, text: string): Value {
  const value = schema(text);
  if (value instanceof type.errors) throw new ApiError('NOT_FOUND', `a path parameter ${value.summary}`);
  return value;
}
