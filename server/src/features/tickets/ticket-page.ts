import type { Locale } from '@wind-band/contract/fields';
import {
  buildTicketUrl,
  isTicketUnused,
  type HeldTicket,
  type Ticket,
  type TicketConcert,
} from '@wind-band/contract/tickets';
import { getTokyoTime } from '@wind-band/contract/tokyo-time';
import type { Context } from 'hono';
import { html, raw } from 'hono/html';
import QRCode from 'qrcode';
import type { HttpEnvironment } from '../../http/request-context';
import { getPageLocale, renderPage, type Markup } from '../../web/page';
import { describeConcert, renderConcertMasthead } from './concert-masthead';
import { PAGE_TEXTS } from './page-texts';

const TICKET_STYLES = `
.ticket { margin: 1rem 0 2rem; padding: 1rem; border: 1px solid var(--border); border-radius: 6px; background: var(--surface); text-align: center; }
.ticket p { margin: .25rem 0; }
.ticket a, summary { display: block; padding: .7rem 0; font-size: .875rem; }
.holder { font: 600 1.125rem/1.45 var(--serif); }
.qr-code { max-width: 15rem; margin: .75rem auto 0; }
summary { color: var(--danger); font-weight: 600; text-align: center; cursor: pointer; }
`;

function isAwaitingAdmission(ticket: HeldTicket): boolean {
  return isTicketUnused(ticket) && !ticket.concert.isWithdrawn;
}

async function renderTicketContent(ticket: Ticket, publicUrl: string, locale: Locale): Promise<Awaited<Markup>> {
  const texts = PAGE_TEXTS[locale];
  const heading = html`<p class="overline">No. ${ticket.serialNumber}</p>
    <p class="holder">${ticket.holderName}</p>`;
  if (ticket.cancelledAt !== null) {
    return html`${heading}
      <p class="notice danger">${texts.cancelled}</p>`;
  }

  const checkInTime = ticket.checkedInAt && getTokyoTime(new Date(ticket.checkedInAt));
  const svg = await QRCode.toString(buildTicketUrl(publicUrl, ticket.code), { type: 'svg' });
  return html`${heading} ${checkInTime && html`<p class="notice success">${texts.formatCheckedIn(checkInTime)}</p>`}
    <div class="qr-code" role="img" aria-label="${texts.qrCode}">${raw(svg)}</div>`;
}

/** Opening the details element is the confirmation step, since the page runs no script. */
function renderCancelForm(http: Context, label: string): Markup {
  const texts = PAGE_TEXTS[getPageLocale(http)];
  return html`<details>
    <summary>${label}</summary>
    <form method="post" action="${http.req.path}/cancel">
      <p class="notice danger">${texts.cancelWarning}</p>
      <button class="button destructive">${texts.confirmCancel}</button>
    </form>
  </details>`;
}

// The title and description appear in link previews, so they leave out the holder's name.
function renderFrame(http: Context<HttpEnvironment>, concert: TicketConcert, content: Markup): Promise<Response> {
  const locale = getPageLocale(http);
  const texts = PAGE_TEXTS[locale];
  return renderPage(http, {
    title: `${texts.ticketTitle} – ${concert.title}`,
    description: describeConcert(concert, locale),
    appPath: http.req.path.slice(1),
    extraStyles: TICKET_STYLES,
    body: html`${renderConcertMasthead(texts.ticketTitle, concert, locale)}
    ${concert.isWithdrawn && html`<p class="notice danger">${texts.withdrawn}</p>`} ${content}
    ${concert.admissionNote && html`<p class="caption multiline">${concert.admissionNote}</p>`}
    ${concert.isPublished && html`<a class="button secondary" href="/concerts/${concert.id}">${texts.concertLink}</a>`}`,
  });
}

export function renderTicketPage(http: Context<HttpEnvironment>, ticket: HeldTicket): Promise<Response> {
  const locale = getPageLocale(http);
  const texts = PAGE_TEXTS[locale];
  const content = html`${isAwaitingAdmission(ticket) && html`<p class="notice">${texts.keepPage}</p>`}
    <section class="ticket">${renderTicketContent(ticket, http.var.context.config.publicUrl, locale)}</section>
    ${isTicketUnused(ticket) && renderCancelForm(http, texts.cancelTicket)}`;
  return renderFrame(http, ticket.concert, content);
}

export function renderPartyPage(
  http: Context<HttpEnvironment>,
  tickets: [HeldTicket, ...HeldTicket[]],
): Promise<Response> {
  const locale = getPageLocale(http);
  const texts = PAGE_TEXTS[locale];
  const renderSection = (ticket: Ticket): Markup =>
    html`<section class="ticket">
      ${renderTicketContent(ticket, http.var.context.config.publicUrl, locale)}
      ${tickets.length > 1 && isTicketUnused(ticket) && html`<a href="/tickets/${ticket.code}">${texts.openTicket}</a>`}
    </section>`;
  const partySize = tickets.filter((ticket) => ticket.cancelledAt === null).length;
  const sections = [
    tickets.some(isAwaitingAdmission) &&
      html`<p class="notice success"><b>${texts.formatBooked(partySize)}</b> ${texts.keepPage}</p>`,
    ...tickets.map(renderSection),
    tickets.some(isTicketUnused) && renderCancelForm(http, texts.cancelBooking),
  ];
  return renderFrame(http, tickets[0].concert, html`${sections}`);
}
