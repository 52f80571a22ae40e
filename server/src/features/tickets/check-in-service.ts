import type { Scan, ScanResult, TicketKey } from '@wind-band/contract/tickets';
import type { ServerContext, UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { requireActiveOrganizer } from '../organizers/access';
import { clearCheckIn, recordCheckIn } from './check-in-queries';
import { parseTicketCode } from './codes';
import { getDoorAssignment } from './invitation-service';
import { findHeldTicket } from './queries';

async function checkInTicket({ database, clock }: ServerContext, concertId: string, scan: Scan): Promise<ScanResult> {
  const code = parseTicketCode(scan.scannedText);
  if (code === null) return { status: 'unknown', ticket: null };

  const { scanId } = scan;
  const ticket = await recordCheckIn(database, { concertId, code, scanId, checkedInAt: clock.getCurrentTime() });
  if (ticket === undefined) {
    const otherTicket = await findHeldTicket(database, code);
    return { status: otherTicket === undefined ? 'unknown' : 'otherConcert', ticket: null };
  }
  if (ticket.cancelledAt !== null) return { status: 'cancelled', ticket };
  return { status: ticket.scanId === scanId ? 'checkedIn' : 'alreadyCheckedIn', ticket };
}

export async function checkInAsOrganizer(context: UserContext, concertId: string, scan: Scan): Promise<ScanResult> {
  await requireActiveOrganizer(context, concertId);
  return checkInTicket(context, concertId, scan);
}

export async function checkInAtDoor(context: ServerContext, invitationCode: string, scan: Scan): Promise<ScanResult> {
  const { concert } = await getDoorAssignment(context, invitationCode);
  return checkInTicket(context, concert.id, scan);
}

export async function undoCheckIn(context: UserContext, key: TicketKey): Promise<void> {
  await requireActiveOrganizer(context, key.concertId);
  const isFound = await clearCheckIn(context.database, key);
  if (!isFound) throw new ApiError('NOT_FOUND', `concertId=${key.concertId} has no ticketId=${key.ticketId}`);
}
