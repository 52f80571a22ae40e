import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { forAnyone, forGuestOrUser, forUser } from '../../http/access';
import { bookTickets, cancelTicket, getBookingAvailability, getBookingTickets, getHeldTicket } from './booking-service';
import { checkInAsOrganizer, checkInAtDoor, undoCheckIn } from './check-in-service';
import { createInvitation, getDoorAssignment, listInvitations, revokeInvitation } from './invitation-service';
import {
  cancelIssuedTicket,
  closeBooking,
  getTicketOverview,
  issueTickets,
  listIssuedTickets,
  openBooking,
  saveTicketSettings,
} from './organizer-service';
import { assignTickets, listUserTickets } from './queries';

// On the forAnyone routes that take a code, knowing the code is the authorization.
export const ticketsRoutes = {
  getAvailability: forAnyone.tickets.getAvailability.handler(({ context, input }) =>
    getBookingAvailability(context, input.concertId),
  ),
  book: forGuestOrUser.tickets.book.handler(({ context, input }) => bookTickets(context, input, context.user.id)),
  getBooking: forAnyone.tickets.getBooking.handler(({ context, input }) =>
    getBookingTickets(context.database, input.bookingCode),
  ),
  listMine: forGuestOrUser.tickets.listMine.handler(({ context }) =>
    listUserTickets(context.database, context.user.id, getTokyoDate(context.clock.getCurrentTime())),
  ),
  addMine: forGuestOrUser.tickets.addMine.handler(({ context, input }) =>
    assignTickets(context.database, input.codes, context.user.id),
  ),
  get: forAnyone.tickets.get.handler(({ context, input }) => getHeldTicket(context.database, input.code)),
  cancel: forAnyone.tickets.cancel.handler(async ({ context, input }) =>
    cancelTicket(context, await getHeldTicket(context.database, input.code)),
  ),

  getOverview: forUser.tickets.getOverview.handler(({ context, input }) => getTicketOverview(context, input.concertId)),
  saveSettings: forUser.tickets.saveSettings.handler(({ context, input }) => saveTicketSettings(context, input)),
  openBooking: forUser.tickets.openBooking.handler(({ context, input }) => openBooking(context, input.concertId)),
  closeBooking: forUser.tickets.closeBooking.handler(({ context, input }) => closeBooking(context, input.concertId)),
  issue: forUser.tickets.issue.handler(({ context, input }) => issueTickets(context, input)),
  listIssued: forUser.tickets.listIssued.handler(({ context, input }) => listIssuedTickets(context, input)),
  cancelIssued: forUser.tickets.cancelIssued.handler(({ context, input }) => cancelIssuedTicket(context, input)),
  checkIn: forUser.tickets.checkIn.handler(({ context, input }) => checkInAsOrganizer(context, input.concertId, input)),
  undoCheckIn: forUser.tickets.undoCheckIn.handler(({ context, input }) => undoCheckIn(context, input)),
  listInvitations: forUser.tickets.listInvitations.handler(({ context, input }) =>
    listInvitations(context, input.concertId),
  ),
  createInvitation: forUser.tickets.createInvitation.handler(({ context, input }) => createInvitation(context, input)),
  revokeInvitation: forUser.tickets.revokeInvitation.handler(({ context, input }) =>
    revokeInvitation(context, input.concertId, input.invitationId),
  ),

  getDoorAssignment: forAnyone.tickets.getDoorAssignment.handler(({ context, input }) =>
    getDoorAssignment(context, input.invitationCode),
  ),
  checkInAtDoor: forAnyone.tickets.checkInAtDoor.handler(({ context, input }) =>
    checkInAtDoor(context, input.invitationCode, input),
  ),
};
