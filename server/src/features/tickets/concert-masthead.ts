import type { Locale } from '@wind-band/contract/fields';
import type { TicketConcert } from '@wind-band/contract/tickets';
import { html } from 'hono/html';
import type { Markup } from '../../web/page';
import { formatSchedule } from '../concerts/schedule';

export function describeConcert(concert: TicketConcert, locale: Locale): string {
  return [concert.groupName, formatSchedule(concert, locale), concert.venue].filter(Boolean).join(' ');
}

export function renderConcertMasthead(overline: string, concert: TicketConcert, locale: Locale): Markup {
  return html`<header class="masthead">
    <p class="overline">${overline}</p>
    <h1>${concert.title}</h1>
    ${concert.groupName && html`<p>${concert.groupName}</p>`}
    <p>${formatSchedule(concert, locale)}</p>
    <p class="caption">${concert.venue}</p>
  </header>`;
}
