import {
  formatCalendarTitle,
  formatConcertLocation,
  getConcertCalendarPath,
  getConcertPeriod,
  type Concert,
} from '@wind-band/contract/concerts';
import { Id } from '@wind-band/contract/fields';
import { Hono } from 'hono';
import { ICalCalendar } from 'ical-generator';
import type { HttpEnvironment } from '../../http/request-context';
import { parsePathParameter } from '../../web/page-routes';
import { getPublishedConcert } from './queries';

function buildCalendarFile(concert: Concert, publicUrl: string): string {
  const url = `${publicUrl}/concerts/${concert.id}`;
  const period =
    concert.startTime === null
      ? { start: new Date(concert.date), allDay: true }
      : getConcertPeriod(concert.date, concert.startTime);

  const calendar = new ICalCalendar();
  calendar.createEvent({
    ...period,
    id: concert.id,
    summary: formatCalendarTitle(concert),
    location: formatConcertLocation(concert),
    description: `${concert.admissionNote}\n${url}`.trim(),
    url,
  });
  return calendar.toString();
}

export const concertsPlainRoutes = new Hono<HttpEnvironment>();

concertsPlainRoutes.get(getConcertCalendarPath(':concertId'), async (http) => {
  const { config, database } = http.var.context;
  const concert = await getPublishedConcert(database, parsePathParameter(Id, http.req.param('concertId') ?? ''));
  return http.body(buildCalendarFile(concert, config.publicUrl), 200, {
    'content-type': 'text/calendar; charset=utf-8',
    'cache-control': 'no-cache',
  });
});
