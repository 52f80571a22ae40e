import { Id } from '@wind-band/contract/fields';
import { getOrganizerFilePath } from '@wind-band/contract/organizers';
import { Hono } from 'hono';
import { requireUser } from '../../http/authentication';
import type { HttpEnvironment } from '../../http/request-context';
import { parsePathParameter } from '../../web/page-routes';
import { getOwnConcert } from './concert-service';
import { renderPoster } from './poster';

export const organizersPlainRoutes = new Hono<HttpEnvironment>();

organizersPlainRoutes.get(getOrganizerFilePath(':concertId', 'poster.pdf'), async (http) => {
  const { context } = http.var;
  const user = await requireUser(context);
  const concert = await getOwnConcert({ ...context, user }, parsePathParameter(Id, http.req.param('concertId') ?? ''));
  const poster = await renderPoster(concert, `${context.config.publicUrl}/concerts/${concert.id}`);
  return http.body(Buffer.from(poster), 200, { 'content-type': 'application/pdf', 'cache-control': 'no-store' });
});
