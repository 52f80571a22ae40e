import type { HeldTicket } from '@wind-band/contract/tickets';

export function countValidTickets(tickets: HeldTicket[], concertId: string): number {
  return tickets.filter((ticket) => ticket.concert.id === concertId && ticket.cancelledAt === null).length;
}
