import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run, type Runner } from 'graphile-worker';
import pTimeout from 'p-timeout';
import type pg from 'pg';
import type { ServerContext } from '../context';
import { redactEmailAddresses } from '../logger';
import { JOB_TIMEOUT_MS, type Job, type ScheduledJob } from './job';
import { unlockAbandonedJobs } from './lock-recovery';
import { GENERAL_JOBS, PUSH_JOBS } from './registry';
import { createWorkerLogger } from './worker-logger';

const JOB_CONCURRENCY = 4;
const LOCK_CHECK_INTERVAL_MS = 5000;

export interface Worker {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

async function runJob(context: ServerContext, job: Job<unknown>, payload: unknown): Promise<void> {
  try {
    await pTimeout(job.run(context, payload), { milliseconds: JOB_TIMEOUT_MS });
  } catch (error) {
    // The queue stores this message, and an SMTP error can quote the recipient.
    throw new Error(redactEmailAddresses(String(error)), { cause: error });
  }
}

function startRunner(context: ServerContext, pool: pg.Pool, jobs: (Job<unknown> | ScheduledJob)[]): Promise<Runner> {
  const cronItems = jobs.filter((job) => 'schedule' in job).map((job) => ({ task: job.name, match: job.schedule }));
  return run({
    pgPool: pool,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => runJob(context, job, payload)])),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  });
}

export async function startWorker(context: ServerContext, pool: pg.Pool): Promise<Worker> {
  // Pushes have their own runner, so that a fan-out delays no sign-in code and a hanging mail server delays no push.
  const runners = [await startRunner(context, pool, PUSH_JOBS), await startRunner(context, pool, GENERAL_JOBS)];
  const lockCheck = setInterval(() => {
    unlockAbandonedJobs(context.database).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'lock check failed'),
    );
  }, LOCK_CHECK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(lockCheck);
      await Promise.all(runners.map((runner) => runner.stop()));
      // A runner does not await the statement that completes its last job, and closing the pool would drop it.
      while (pool.waitingCount > 0) await setTimeout(10);
    },
  };
}
