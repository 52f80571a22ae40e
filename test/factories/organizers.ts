import { findUserClaim } from '@wind-band/server/features/organizers/claim-queries';
import type { TestServer } from '../server/test-server';
import { createConcert } from './concerts';
import { createSubscriber } from './plans';

export type TestOrganizer = Awaited<ReturnType<typeof createOrganizer>>;

/** Creates a Concertmaster subscriber who organizes one concert, published by default. */
export async function createOrganizer(server: TestServer, concertValues: Parameters<typeof createConcert>[1] = {}) {
  const user = await createSubscriber(server, 'concertmaster');
  const concert = await createConcert(server, { ...concertValues, organizerId: user.id });
  return { ...user, concertId: concert.id };
}

/** Creates a Concertmaster subscriber with a pending claim on the concert. */
export async function createClaimant(server: TestServer, concertId: string) {
  const user = await createSubscriber(server, 'concertmaster');
  await user.client.organizers.submitClaim({ concertId, note: '実行委員長です' });
  const claim = await findUserClaim(server.database, concertId, user.id);
  return { ...user, claimId: claim.id };
}
