import { sql } from 'kysely';
import type { ScheduledJob } from './job';

export const deleteExpiredRateLimitsJob: ScheduledJob = {
  name: 'delete_expired_rate_limits',
  schedule: '10 * * * *',
  async run({ database, clock }) {
    await database.deleteFrom('rateLimit').where('expire', '<', clock.getCurrentTime().getTime()).execute();
  },
};

/** A job that has used all its attempts stays for a week, for the operator to inspect. */
export const deleteFailedJobsJob: ScheduledJob = {
  name: 'delete_failed_jobs',
  schedule: '30 18 * * *',
  async run({ database }) {
    await sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and run_at < now() - interval '7 days'
      ))`.execute(database);
  },
};

export const maintenanceJobs = [deleteExpiredRateLimitsJob, deleteFailedJobsJob];
