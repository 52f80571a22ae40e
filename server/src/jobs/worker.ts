import { parseCronItems, run, type TaskList } from 'graphile-worker';
import pTimeout from 'p-timeout';
import type pg from 'pg';
import type { ServerContext } from '../context';
import { redactEmailAddresses } from '../logger';
import { JOB_TIMEOUT_MS, type Job } from './job';
import { unlockAbandonedJobs } from './lock-recovery';
import { JOBS } from './registry';
import { createWorkerLogger } from './worker-logger';

const JOB_CONCURRENCY = 8;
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

export async function startWorker(context: ServerContext, pool: pg.Pool): Promise<Worker> {
  const taskList: TaskList = Object.fromEntries(
    JOBS.map((job) => [job.name, (payload: unknown) => runJob(context, job, payload)]),
  );
  const cronItems = JOBS.filter((job) => 'schedule' in job).map((job) => ({ task: job.name, match: job.schedule }));

  const runner = await run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  });
  const lockCheck = setInterval(() => {
    unlockAbandonedJobs(context.database).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'lock check failed'),
    );
  }, LOCK_CHECK_INTERVAL_MS);

  return {
    stop() {
      clearInterval(lockCheck);
      return runner.stop();
    },
  };
}
