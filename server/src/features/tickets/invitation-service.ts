import {
  MAX_DOOR_INVITATION_COUNT,
  type DoorAssignment,
  type DoorInvitation,
  type DoorInvitationInput,
} from '@wind-band/contract/tickets';
import type { ServerContext, UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { requireActiveOrganizer, requireOrganizer } from '../organizers/access';
import { generateSecretCode } from './codes';
import { deleteInvitation, findDoorAssignment, insertInvitation, listUnexpiredInvitations } from './invitation-queries';
import { createMissingSettingsError } from './organizer-service';
import { lockSettings } from './settings-queries';

export async function listInvitations(context: UserContext, concertId: string): Promise<DoorInvitation[]> {
  await requireOrganizer(context, concertId);
  return listUnexpiredInvitations(context.database, concertId, context.clock.getCurrentTime());
}

export async function createInvitation(context: UserContext, input: DoorInvitationInput): Promise<void> {
  const { concertId, invitationId, label } = input;
  await requireActiveOrganizer(context, concertId);

  const now = context.clock.getCurrentTime();
  await context.database.transaction().execute(async (transaction) => {
    if ((await lockSettings(transaction, concertId)) === undefined) throw createMissingSettingsError(concertId);

    const invitations = await listUnexpiredInvitations(transaction, concertId, now);
    if (invitations.some((invitation) => invitation.id === invitationId)) return;
    if (invitations.length >= MAX_DOOR_INVITATION_COUNT) {
      throw new ApiError(
        'DOOR_INVITATION_LIMIT_EXCEEDED',
        `a concert can have at most ${MAX_DOOR_INVITATION_COUNT} invitations`,
      );
    }

    await insertInvitation(transaction, {
      id: invitationId,
      concertId,
      label,
      code: generateSecretCode(),
      createdAt: now,
    });
  });
}

export async function revokeInvitation(context: UserContext, concertId: string, invitationId: string): Promise<void> {
  await requireOrganizer(context, concertId);
  await deleteInvitation(context.database, concertId, invitationId);
}

export async function getDoorAssignment(
  { database, clock }: ServerContext,
  invitationCode: string,
): Promise<DoorAssignment> {
  const assignment = await findDoorAssignment(database, invitationCode, clock.getCurrentTime());
  if (assignment === undefined) {
    throw new ApiError('DOOR_INVITATION_INVALID', 'invitationCode is unknown, revoked or expired');
  }
  return assignment;
}
