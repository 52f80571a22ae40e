import type { OrganizerContact } from '@wind-band/contract/organizers';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';
import { ApiError } from '../../http/api-error';

type ClaimRow = Selectable<DB['concertClaim']>;

export interface ClaimWithClaimant extends ClaimRow {
  claimantName: string;
  claimantEmail: string | null;
}

export function findUserClaim(database: Database, concertId: string, userId: string): Promise<ClaimRow | undefined> {
  return database
    .selectFrom('concertClaim')
    .selectAll()
    .where('concertId', '=', concertId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Throws NOT_FOUND. */
export function getClaim(database: Database, claimId: string): Promise<ClaimWithClaimant> {
  return database
    .selectFrom('concertClaim')
    .innerJoin('appUser', 'appUser.id', 'concertClaim.userId')
    .selectAll('concertClaim')
    .select(['displayName as claimantName', 'email as claimantEmail'])
    .where('concertClaim.id', '=', claimId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `claimId=${claimId} does not exist`));
}

export function findOrganizerContact(database: Database, concertId: string): Promise<OrganizerContact | undefined> {
  return database
    .selectFrom('concert')
    .innerJoin('appUser', 'appUser.id', 'concert.organizerId')
    .select(['displayName', 'email'])
    .where('concert.id', '=', concertId)
    .executeTakeFirst();
}

export async function upsertPendingClaim(
  database: Database,
  claim: { concertId: string; userId: string; note: string; createdAt: Date },
): Promise<void> {
  await database
    .insertInto('concertClaim')
    .values(claim)
    .onConflict((conflict) =>
      conflict.columns(['concertId', 'userId']).doUpdateSet({ ...claim, status: 'pending', rejectionReason: null }),
    )
    .execute();
}

export async function markClaimRejected(database: Database, claimId: string, rejectionReason: string): Promise<void> {
  await database
    .updateTable('concertClaim')
    .set({ status: 'rejected', rejectionReason })
    .where('id', '=', claimId)
    .execute();
}

export async function markClaimApproved(database: Database, concertId: string, userId: string): Promise<void> {
  await database
    .updateTable('concertClaim')
    .set({ status: 'approved', rejectionReason: null })
    .where('concertId', '=', concertId)
    .where('userId', '=', userId)
    .execute();
}

/** Returns the ids of the users whose claims were pending. */
export async function markPendingClaimsRejected(database: Database, concertId: string): Promise<string[]> {
  const rows = await database
    .updateTable('concertClaim')
    .set({ status: 'rejected' })
    .where('concertId', '=', concertId)
    .where('status', '=', 'pending')
    .returning('userId')
    .execute();
  return rows.map((row) => row.userId);
}
