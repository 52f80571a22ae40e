import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../context';
import { JOBS } from './registry';
import { createWorkerLogger } from './worker-logger';

const JOB_CONCURRENCY = 8;

export function startWorker(context: ServerContext, pool: pg.Pool): Promise<Runner> {
  const taskList: TaskList = Object.fromEntries(
    JOBS.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
  );
  const cronItems = JOBS.filter((job) => 'schedule' in job).map((job) => ({ task: job.name, match: job.schedule }));

  return run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  });
}
