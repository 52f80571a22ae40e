import { authJobs } from '../features/auth/jobs';
import { competitionsJobs } from '../features/competitions/jobs';
import type { Job, ScheduledJob } from './job';
import { maintenanceJobs } from './maintenance';

export const JOBS: (Job<unknown> | ScheduledJob)[] = [...maintenanceJobs, ...authJobs, ...competitionsJobs];
