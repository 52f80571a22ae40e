// Run by renderInChildProcess: reads a TicketList as JSON from stdin and writes its PDF to stdout.
import { json } from 'node:stream/consumers';
import { renderTicketPdf, type TicketList } from '../features/tickets/ticket-pdf';

const ticketList = (await json(process.stdin)) as TicketList;
process.stdout.write(await renderTicketPdf(ticketList));
