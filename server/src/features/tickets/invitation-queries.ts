import type { DoorAssignment, DoorInvitation } from '@wind-band/contract/tickets';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';
import { TICKET_CONCERT } from './settings-queries';

/**
 * The end of the concert's date in Asia/Tokyo, or of the invitation's creation date if that is later. It is not stored,
 * so that it moves when the concert is postponed.
 */
const EXPIRY_TIME = sql<string>`(
  (greatest(concert.date, (door_invitation.created_at at time zone 'Asia/Tokyo')::date) + 1)::timestamp
  at time zone 'Asia/Tokyo'
)`;

export function listUnexpiredInvitations(database: Database, concertId: string, now: Date): Promise<DoorInvitation[]> {
  return database
    .selectFrom('doorInvitation')
    .innerJoin('concert', 'concert.id', 'doorInvitation.concertId')
    .select(['doorInvitation.id', 'code', 'label', EXPIRY_TIME.as('expiresAt')])
    .where('concertId', '=', concertId)
    .where(EXPIRY_TIME, '>', now.toISOString())
    .orderBy('doorInvitation.createdAt')
    .execute();
}

export async function insertInvitation(database: Database, values: Insertable<DB['doorInvitation']>): Promise<void> {
  await database.insertInto('doorInvitation').values(values).execute();
}

export async function deleteInvitation(database: Database, concertId: string, invitationId: string): Promise<void> {
  await database
    .deleteFrom('doorInvitation')
    .where('id', '=', invitationId)
    .where('concertId', '=', concertId)
    .execute();
}

export function findDoorAssignment(database: Database, code: string, now: Date): Promise<DoorAssignment | undefined> {
  return database
    .selectFrom('doorInvitation')
    .innerJoin('concert', 'concert.id', 'doorInvitation.concertId')
    .select(['label', EXPIRY_TIME.as('expiresAt'), TICKET_CONCERT])
    .where('code', '=', code)
    .where(EXPIRY_TIME, '>', now.toISOString())
    .executeTakeFirst();
}
