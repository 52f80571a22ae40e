import type { ContentReference, ReportReason } from '@wind-band/contract/moderation';
import type { TestServer } from '../server/test-server';
import { createGuest, createUser, type TestUser } from './users';

/** Reports `content` as a new guest. */
export async function createReport(
  server: TestServer,
  content: ContentReference,
  reason: ReportReason = 'abuse',
): Promise<{ id: string }> {
  const reporter = await createGuest(server);
  await reporter.client.moderation.report({ ...content, reason });
  return server.database
    .selectFrom('contentReport')
    .select('id')
    .where('reporterId', '=', reporter.id)
    .executeTakeFirstOrThrow();
}

export function createSuspendedUser(server: TestServer): Promise<TestUser> {
  return createUser(server, { suspendedAt: server.clock.getCurrentTime(), suspensionReason: '中傷のため' });
}
