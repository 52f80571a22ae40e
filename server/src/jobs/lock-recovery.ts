import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { JOB_TIMEOUT_MS } from './job';

const ABANDONED_LOCK_AGE_MS = JOB_TIMEOUT_MS + 15_000;

/**
 * Releases the jobs of killed workers, which graphile-worker would keep locked for four hours. No job runs longer than
 * JOB_TIMEOUT_MS, so a worker whose newest lock is older than that is gone.
 */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_by is not null
      group by locked_by
      having max(locked_at) < now() - ${ABANDONED_LOCK_AGE_MS} * interval '1 millisecond'
    ))`.execute(database);
}
