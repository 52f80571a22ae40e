import { APP_LINK_PREFIX } from '@wind-band/contract/app-identity';
import { formatDate } from '@wind-band/contract/date-format';
import { getLastValidDate } from '@wind-band/contract/tickets';
import type { Context } from 'hono';
import { html } from 'hono/html';
import type { HttpEnvironment } from '../../http/request-context';
import { getPageLocale, renderPage } from '../../web/page';
import { describeConcert, renderConcertMasthead } from './concert-masthead';
import { findDoorAssignment } from './invitation-queries';
import { PAGE_TEXTS } from './page-texts';

export async function renderDoorPage(http: Context<HttpEnvironment>, invitationCode: string): Promise<Response> {
  const { database, clock } = http.var.context;
  const locale = getPageLocale(http);
  const texts = PAGE_TEXTS[locale];
  const assignment = await findDoorAssignment(database, invitationCode, clock.getCurrentTime());
  if (assignment === undefined) {
    return renderPage(http, {
      title: texts.doorTitle,
      status: 404,
      body: html`<p class="notice">${texts.doorInvalid}</p>`,
    });
  }

  const { concert, label } = assignment;
  const appPath = `door/${invitationCode}`;
  return renderPage(http, {
    title: `${texts.doorTitle} – ${concert.title}`,
    description: describeConcert(concert, locale),
    appPath,
    body: html`${renderConcertMasthead(texts.doorTitle, concert, locale)}
      <h2>${label}</h2>
      <p>${texts.doorInstructions}</p>
      <a class="button" href="${APP_LINK_PREFIX + appPath}">${texts.openScanner}</a>
      <p class="caption">${texts.formatExpiry(formatDate(getLastValidDate(assignment), locale))}</p>`,
  });
}
