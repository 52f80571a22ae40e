import type { TestServer } from '../server/test-server';
import { buildPerformance, createCompetition } from './competitions';

/** Publishes a result of `group` and returns the device tokens of all pushes sent so far. */
export async function listNotifiedTokens(server: TestServer, group: { id: string; name: string }): Promise<string[]> {
  await createCompetition(server, { performances: [buildPerformance(group)] });
  await server.waitForJobs();
  return server.pushSender.sentPushes.map((push) => push.token);
}
