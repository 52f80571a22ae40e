import { authJobs } from '../features/auth/jobs';
import { columnsJobs } from '../features/columns/jobs';
import { competitionsJobs } from '../features/competitions/jobs';
import { concertsJobs } from '../features/concerts/jobs';
import { mediaJobs } from '../features/media/jobs';
import { sendUserMailJob } from '../features/notifications/user-mail';
import { plansJobs } from '../features/plans/jobs';
import type { Job, ScheduledJob } from './job';
import { maintenanceJobs } from './maintenance';

export const PUSH_JOBS: Job<unknown>[] = [...competitionsJobs, ...concertsJobs, ...columnsJobs];

export const GENERAL_JOBS: (Job<unknown> | ScheduledJob)[] = [
  ...maintenanceJobs,
  sendUserMailJob,
  ...authJobs,
  ...plansJobs,
  ...mediaJobs,
];
