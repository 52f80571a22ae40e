import { Id } from '@wind-band/contract/fields';
import { SecretCode } from '@wind-band/contract/tickets';
import { createPageRoutes, limitFormSize, parsePathParameter } from '../../web/page-routes';
import { showBookingForm, submitBookingForm } from './booking-page';
import { getBookingTickets, getHeldTicket } from './booking-service';
import { renderDoorPage } from './door-page';
import { cancelUnusedTickets } from './queries';
import { renderPartyPage, renderTicketPage } from './ticket-page';

export const ticketsPages = createPageRoutes()
  .get('/concerts/:concertId/book', (http) =>
    showBookingForm(http, parsePathParameter(Id, http.req.param('concertId'))),
  )
  .post('/concerts/:concertId/book', limitFormSize, (http) =>
    submitBookingForm(http, parsePathParameter(Id, http.req.param('concertId'))),
  )
  .get('/bookings/:code', async (http) => {
    const code = parsePathParameter(SecretCode, http.req.param('code'));
    return renderPartyPage(http, await getBookingTickets(http.var.context.database, code));
  })
  .post('/bookings/:code/cancel', limitFormSize, async (http) => {
    const { database, clock } = http.var.context;
    const code = parsePathParameter(SecretCode, http.req.param('code'));
    await cancelUnusedTickets(database, await getBookingTickets(database, code), clock.getCurrentTime());
    return http.redirect(`/bookings/${code}`, 303);
  })
  .get('/tickets/:code', async (http) => {
    const code = parsePathParameter(SecretCode, http.req.param('code'));
    return renderTicketPage(http, await getHeldTicket(http.var.context.database, code));
  })
  .post('/tickets/:code/cancel', limitFormSize, async (http) => {
    const { database, clock } = http.var.context;
    const code = parsePathParameter(SecretCode, http.req.param('code'));
    await cancelUnusedTickets(database, [await getHeldTicket(database, code)], clock.getCurrentTime());
    return http.redirect(`/tickets/${code}`, 303);
  })
  .get('/door/:code', (http) => renderDoorPage(http, parsePathParameter(SecretCode, http.req.param('code'))));
