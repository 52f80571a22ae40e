import { Id } from '@wind-band/contract/fields';
import { getOrganizerFilePath } from '@wind-band/contract/organizers';
import { Hono } from 'hono';
import { requireUser } from '../../http/authentication';
import { createDownloadResponse } from '../../http/download';
import type { HttpEnvironment } from '../../http/request-context';
import { parsePathParameter } from '../../web/page-routes';
import { exportPoster } from './concert-service';

export const organizersPlainRoutes = new Hono<HttpEnvironment>();

organizersPlainRoutes.get(getOrganizerFilePath(':concertId', 'poster.pdf'), async (http) => {
  const context = { ...http.var.context, user: await requireUser(http.var.context) };
  const pdf = await exportPoster(context, parsePathParameter(Id, http.req.param('concertId') ?? ''));
  return createDownloadResponse(pdf, 'application/pdf');
});
