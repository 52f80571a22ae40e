import { getConcertCalendarPath, getVenueMapUrl, type Concert } from '@wind-band/contract/concerts';
import { Id, type Locale } from '@wind-band/contract/fields';
import type { Image } from '@wind-band/contract/media';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { html } from 'hono/html';
import { getPageLocale, renderPage, type Markup } from '../../web/page';
import { createPageRoutes, parsePathParameter } from '../../web/page-routes';
import { getPublishedConcert } from '../concerts/queries';
import { formatSchedule } from '../concerts/schedule';
import { findOpenSurvey } from '../surveys/queries';
import { getBookingAvailability } from '../tickets/booking-service';
import { CONCERT_PAGE_TEXTS } from './page-texts';
import { PROGRAM_STYLES, renderProgram } from './program-markup';
import { findPublishedProgram } from './queries';

const CONCERT_STYLES = `
.links { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 1.5rem; margin-bottom: -.7rem; font-size: .875rem; }
.links a { padding: .7rem 0; }
.flyer { display: block; margin: 0 auto; border: 1px solid var(--border); }
`;

function renderMasthead(concert: Concert, locale: Locale): Markup {
  const texts = CONCERT_PAGE_TEXTS[locale];
  const { group } = concert;
  return html`<div class="masthead">
    ${group && html`<p class="overline"><a href="/groups/${group.id}">${group.name}</a></p>`}
    <h1>${concert.title}</h1>
    <p>${formatSchedule(concert, locale)}</p>
    <p>${concert.venue} <span class="caption">${concert.prefecture}</span></p>
    <div class="links">
      <a href="${getConcertCalendarPath(concert.id)}">${texts.addToCalendar}</a>
      <a href="${getVenueMapUrl(concert)}">${texts.openMap}</a>
    </div>
  </div>`;
}

function renderFlyer({ url, width, height }: Image, locale: Locale): Markup {
  const texts = CONCERT_PAGE_TEXTS[locale];
  return html`<h2>${texts.flyer}</h2>
    <a href="${url}"><img class="flyer" src="${url}" width="${width}" height="${height}" alt="${texts.flyer}" /></a>`;
}

export const programsPages = createPageRoutes();

programsPages.get('/concerts/:concertId', async (http) => {
  const { context } = http.var;
  const locale = getPageLocale(http);
  const texts = CONCERT_PAGE_TEXTS[locale];
  const concert = await getPublishedConcert(context.database, parsePathParameter(Id, http.req.param('concertId')));
  const [program, booking, survey] = await Promise.all([
    findPublishedProgram(context.database, concert.id),
    getBookingAvailability(context, concert.id),
    findOpenSurvey(context.database, concert.id),
  ]);
  const hasEnded = concert.date < getTokyoDate(context.clock.getCurrentTime());

  const sections = [
    renderMasthead(concert, locale),
    hasEnded && html`<p class="notice">${texts.ended}</p>`,
    concert.admissionNote && html`<p class="multiline">${concert.admissionNote}</p>`,
    booking.status === 'open' && html`<a class="button" href="/concerts/${concert.id}/book">${texts.book}</a>`,
    booking.status === 'soldOut' && html`<p class="notice">${texts.soldOut}</p>`,
    survey && html`<a class="button secondary" href="/concerts/${concert.id}/survey">${texts.answerSurvey}</a>`,
    program && renderProgram(program, locale),
    concert.flyer && renderFlyer(concert.flyer, locale),
  ];
  return renderPage(http, {
    title: concert.group === null ? concert.title : `${concert.group.name} ${concert.title}`,
    description: `${formatSchedule(concert, locale)} · ${concert.venue}`,
    imagePath: concert.flyer?.url,
    appPath: `concerts/${concert.id}`,
    // Notes can name a soloist, so a page with a program is kept from search engines even without the member list.
    isIndexed: program === undefined,
    extraStyles: CONCERT_STYLES + PROGRAM_STYLES,
    body: html`${sections}`,
  });
});
