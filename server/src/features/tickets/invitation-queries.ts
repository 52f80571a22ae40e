import type { DoorAssignment, DoorInvitation } from '@wind-band/contract/tickets';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';
import { TICKET_CONCERT } from './settings-queries';

const INVITATION_COLUMNS = ['id', 'code', 'label', 'expiresAt'] as const;

export function listUnexpiredInvitations(database: Database, concertId: string, now: Date): Promise<DoorInvitation[]> {
  return database
    .selectFrom('doorInvitation')
    .select(INVITATION_COLUMNS)
    .where('concertId', '=', concertId)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('createdAt')
    .execute();
}

export function insertInvitation(
  database: Database,
  values: Insertable<DB['doorInvitation']>,
): Promise<DoorInvitation> {
  return database.insertInto('doorInvitation').values(values).returning(INVITATION_COLUMNS).executeTakeFirstOrThrow();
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
    .select(['label', 'expiresAt', TICKET_CONCERT])
    .where('code', '=', code)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}
