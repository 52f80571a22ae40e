import { randomUUID } from 'node:crypto';
import { ERROR_STATUSES, type ErrorCode } from '@wind-band/contract/errors';
import type { Locale } from '@wind-band/contract/fields';
import { type } from '@wind-band/contract/schema';
import { BookingInput, HolderName, type BookingAvailability } from '@wind-band/contract/tickets';
import type { Context } from 'hono';
import { html } from 'hono/html';
import { ApiError } from '../../http/api-error';
import type { HttpEnvironment } from '../../http/request-context';
import { getPageLocale, renderPage, type Markup } from '../../web/page';
import { bookTickets, getBookingAvailability, getConcertTicketing } from './booking-service';
import { describeConcert, renderConcertMasthead } from './concert-masthead';
import { PAGE_TEXTS } from './page-texts';

interface BookingForm {
  /** Stays the same through every submission of one form, so the form books once. */
  requestId: string;
  holderName: string;
  partySize: string;
  errorCode?: ErrorCode;
}

function renderFields(form: BookingForm, availability: BookingAvailability, locale: Locale): Markup {
  const texts = PAGE_TEXTS[locale];
  const hasNameError = form.errorCode !== undefined && HolderName(form.holderName) instanceof type.errors;
  const formError = form.errorCode === 'RATE_LIMITED' ? texts.rateLimitError : texts.partyError;
  const partySizes = Array.from({ length: availability.maxPartySize }, (_value, index) => index + 1);
  const renderOption = (size: number): Markup =>
    html`<option value="${size}" ${String(size) === form.partySize && 'selected'}>
      ${texts.formatPartySize(size)}
    </option>`;

  return html`<form method="post">
    ${form.errorCode && !hasNameError && html`<p class="notice danger" role="alert">${formError}</p>`}
    <input type="hidden" name="requestId" value="${form.requestId}" />
    <div class="field">
      <label for="name">${texts.holderName}</label>
      <input
        id="name"
        name="holderName"
        value="${form.holderName}"
        autocomplete="name"
        aria-describedby="name-note"
        required
      />
      <span id="name-note" class="${hasNameError ? 'field-error' : 'caption'}">
        ${hasNameError ? texts.holderNameError : texts.holderNameHint}
      </span>
    </div>
    <div class="field">
      <label for="party-size">${texts.partySize}</label>
      <select id="party-size" name="partySize">
        ${partySizes.map(renderOption)}
      </select>
      <span class="caption">${texts.formatRemaining(availability.remainingCount)}</span>
    </div>
    <button class="button">${texts.book}</button>
    <p class="caption">${texts.reservationNote}</p>
  </form>`;
}

async function renderBookingPage(
  http: Context<HttpEnvironment>,
  concertId: string,
  form: BookingForm,
): Promise<Response> {
  const { context } = http.var;
  const availability = await getBookingAvailability(context, concertId);
  const { status } = availability;
  if (status === 'notOffered') throw new ApiError('NOT_FOUND', `concertId=${concertId} offers no tickets`);

  const { concert } = await getConcertTicketing(context.database, concertId);
  const locale = getPageLocale(http);
  const texts = PAGE_TEXTS[locale];
  return renderPage(http, {
    title: `${texts.bookingTitle} – ${concert.title}`,
    description: describeConcert(concert, locale),
    appPath: `concerts/${concertId}/book`,
    status: form.errorCode && ERROR_STATUSES[form.errorCode],
    extraStyles: '.field .caption { font-weight: 400; }',
    body: html`${renderConcertMasthead(texts.bookingTitle, concert, locale)}
      ${concert.admissionNote && html`<p class="multiline">${concert.admissionNote}</p>`}
      ${status === 'open' ? renderFields(form, availability, locale) : html`<p class="notice" role="alert">${texts[status]}</p>`}
      <a class="button secondary" href="/concerts/${concertId}">${texts.concertLink}</a>`,
  });
}

export function showBookingForm(http: Context<HttpEnvironment>, concertId: string): Promise<Response> {
  return renderBookingPage(http, concertId, { requestId: randomUUID(), holderName: '', partySize: '1' });
}

export async function submitBookingForm(http: Context<HttpEnvironment>, concertId: string): Promise<Response> {
  const fields = new URLSearchParams(await http.req.text());
  const form = {
    requestId: fields.get('requestId') ?? '',
    holderName: fields.get('holderName') ?? '',
    partySize: fields.get('partySize') ?? '',
  };
  const input = BookingInput({ ...form, concertId });
  if (input instanceof type.errors) return renderBookingPage(http, concertId, { ...form, errorCode: 'INVALID_INPUT' });

  try {
    const { bookingCode } = await bookTickets(http.var.context, input, null);
    return http.redirect(`/bookings/${bookingCode}`, 303);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return renderBookingPage(http, concertId, { ...form, errorCode: error.code });
  }
}
