import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    MyTickets: undefined;
    TicketManagement: { concertId: string };
  }
}

export const ticketsScreens = {
  MyTickets: { component: () => null },
  TicketManagement: { component: () => null },
} satisfies Partial<ScreenRegistry>;
