import { Id } from '@wind-band/contract/fields';
import { API_PREFIX } from '@wind-band/contract/route';
import { Hono } from 'hono';
import { requireUser } from '../../http/authentication';
import type { HttpEnvironment } from '../../http/request-context';
import { parsePathParameter } from '../../web/page-routes';
import { exportTicketPdf } from './organizer-service';

export const ticketsPlainRoutes = new Hono<HttpEnvironment>().get(
  `${API_PREFIX}/me/organized-concerts/:concertId/tickets.pdf`,
  async (http) => {
    const context = { ...http.var.context, user: await requireUser(http.var.context) };
    const pdf = await exportTicketPdf(context, parsePathParameter(Id, http.req.param('concertId')));
    return new Response(pdf, { headers: { 'content-type': 'application/pdf', 'cache-control': 'no-store' } });
  },
);
