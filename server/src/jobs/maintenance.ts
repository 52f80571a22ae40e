import type { ScheduledJob } from './job';

export const deleteExpiredRateLimitsJob: ScheduledJob = {
  name: 'delete_expired_rate_limits',
  schedule: '10 * * * *',
  async run({ database, clock }) {
    await database.deleteFrom('rateLimit').where('expire', '<', clock.getCurrentTime().getTime()).execute();
  },
};

export const maintenanceJobs = [deleteExpiredRateLimitsJob];
