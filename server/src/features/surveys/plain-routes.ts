import { Id } from '@wind-band/contract/fields';
import { getOrganizerFilePath } from '@wind-band/contract/organizers';
import { Hono } from 'hono';
import { requireUser } from '../../http/authentication';
import { createDownloadResponse } from '../../http/download';
import type { HttpEnvironment } from '../../http/request-context';
import { parsePathParameter } from '../../web/page-routes';
import { exportAnswerCsv } from './organizer-service';

export const surveysPlainRoutes = new Hono<HttpEnvironment>().get(
  getOrganizerFilePath(':concertId', 'survey/answers.csv'),
  async (http) => {
    const context = { ...http.var.context, user: await requireUser(http.var.context) };
    const lines = await exportAnswerCsv(context, parsePathParameter(Id, http.req.param('concertId') ?? ''));
    return createDownloadResponse(lines, 'text/csv; charset=utf-8');
  },
);
