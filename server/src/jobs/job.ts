import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

export const JOB_TIMEOUT_MS = 45_000;
const MAX_ATTEMPT_COUNT = 10;

/** A side effect that runs at least once. If `run` rejects, the job is retried with exponential backoff. */
export interface Job<Payload> {
  name: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/** A job that one instance runs at the times given by `schedule`, a crontab pattern in UTC. */
export interface ScheduledJob {
  name: string;
  schedule: string;
  run(context: ServerContext): Promise<void>;
}

/** Enqueues `job`. Pass the transaction that causes it, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0 }: { delayMs?: number } = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${MAX_ATTEMPT_COUNT}
    )`.execute(transaction);
}
