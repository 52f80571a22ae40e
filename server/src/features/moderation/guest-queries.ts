import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Gives a guest's blocks to the user who signs in. The guest's reports stay open without a reporter. */
export async function moveGuestModerationRows(transaction: Database, guestId: string, userId: string): Promise<void> {
  await sql`
    insert into user_block (user_id, blocked_user_id)
    select ${userId}, blocked_user_id from user_block where user_id = ${guestId} and blocked_user_id <> ${userId}
    on conflict do nothing`.execute(transaction);
}
