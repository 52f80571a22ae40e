import { getOrganizerFilePath } from '@wind-band/contract/organizers';
import { type } from '@wind-band/contract/schema';
import { TicketPdfInput } from '@wind-band/contract/tickets';
import { Hono } from 'hono';
import { ApiError } from '../../http/api-error';
import { requireUser } from '../../http/authentication';
import { createDownloadResponse } from '../../http/download';
import type { HttpEnvironment } from '../../http/request-context';
import { exportTicketPdf } from './organizer-service';

export const ticketsPlainRoutes = new Hono<HttpEnvironment>().get(
  getOrganizerFilePath(':concertId', 'tickets.pdf'),
  async (http) => {
    const context = { ...http.var.context, user: await requireUser(http.var.context) };
    const input = TicketPdfInput({ concertId: http.req.param('concertId'), first: http.req.query('first') ?? 1 });
    if (input instanceof type.errors) throw new ApiError('INVALID_INPUT', input.summary);

    const pdf = await exportTicketPdf(context, input);
    return createDownloadResponse(pdf, 'application/pdf');
  },
);
