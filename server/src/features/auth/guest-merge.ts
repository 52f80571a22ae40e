import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { lockUserForDeletion } from '../account/deletion-queries';
import { moveGuestModerationRows } from '../moderation/guest-queries';

interface GuestMerge {
  guestId: string;
  userId: string;
  /** The user's new session, which takes over the guest's device. */
  sessionId: string;
}

/** Moves everything that a guest owns to a user, then deletes the guest. */
export async function mergeGuest(transaction: Database, { guestId, userId, sessionId }: GuestMerge): Promise<void> {
  await lockUserForDeletion(transaction, guestId);

  await sql`
    insert into favorite (user_id, group_id, created_at)
    select ${userId}, group_id, created_at from favorite where user_id = ${guestId}
    on conflict do nothing`.execute(transaction);

  // A notification category stays on only if it is on for both.
  await sql`
    update app_user
    set notify_groups = app_user.notify_groups and guest.notify_groups,
        notify_other = app_user.notify_other and guest.notify_other
    from app_user as guest
    where app_user.id = ${userId} and guest.id = ${guestId}`.execute(transaction);

  await transaction.updateTable('device').set({ userId, sessionId }).where('userId', '=', guestId).execute();
  await transaction.updateTable('ticket').set({ userId }).where('userId', '=', guestId).execute();
  await moveGuestModerationRows(transaction, guestId, userId);
  await transaction.deleteFrom('appUser').where('id', '=', guestId).execute();
}
