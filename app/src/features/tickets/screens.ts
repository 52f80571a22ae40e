import type { ScreenRegistry } from '../../navigation/types';
import { BookingFormScreen } from './booking-form-screen';
import { CheckInScreen } from './check-in/check-in-screen';
import { DoorCheckInScreen } from './check-in/door-check-in-screen';
import { BookingScreen, ConcertTicketsScreen, TicketScreen } from './held-ticket-screens';
import { MyTicketsScreen } from './my-tickets-screen';
import { DoorInvitationsScreen } from './organizer/door-invitations-screen';
import { IssuedTicketsScreen } from './organizer/issued-tickets-screen';
import { TicketIssueScreen } from './organizer/ticket-issue-screen';
import { TicketManagementScreen } from './organizer/ticket-management-screen';

declare global {
  interface ScreenParameters {
    MyTickets: undefined;
    ConcertTickets: { concertId: string };
    Ticket: { code: string };
    Booking: { bookingCode: string };
    BookingForm: { concertId: string };
    TicketManagement: { concertId: string };
    IssuedTickets: { concertId: string };
    TicketIssue: { concertId: string };
    DoorInvitations: { concertId: string };
    CheckIn: { concertId: string };
    DoorCheckIn: { invitationCode: string };
  }
}

export const ticketsScreens = {
  MyTickets: { component: MyTicketsScreen },
  ConcertTickets: { component: ConcertTicketsScreen },
  Ticket: { component: TicketScreen, linkPath: 'tickets/:code' },
  Booking: { component: BookingScreen, linkPath: 'bookings/:bookingCode' },
  BookingForm: { component: BookingFormScreen, linkPath: 'concerts/:concertId/book' },
  TicketManagement: { component: TicketManagementScreen, linkPath: 'organizer/concerts/:concertId/tickets' },
  IssuedTickets: { component: IssuedTicketsScreen },
  TicketIssue: { component: TicketIssueScreen },
  DoorInvitations: { component: DoorInvitationsScreen },
  CheckIn: { component: CheckInScreen },
  DoorCheckIn: { component: DoorCheckInScreen, linkPath: 'door/:invitationCode' },
} satisfies Partial<ScreenRegistry>;
