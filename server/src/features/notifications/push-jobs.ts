import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { enqueueJob, type Job } from '../../jobs/job';
import type { PushFailure, PushMessage } from '../../ports/push-sender';
import { deleteDevices } from './queries';

const BATCH_SIZE = 500;
const MAX_SEND_ATTEMPT_COUNT = 8;
const FIRST_RETRY_DELAY_MS = 5000;

/** One kind of push: who receives it and what it says. */
export interface PushTopic<Event> {
  name: string;
  listDeviceIds(database: Database, event: Event): Promise<string[]>;
  /** Runs before each attempt and reads the current state, so that a retry never sends withdrawn or outdated text. */
  buildMessages(database: Database, event: Event, deviceIds: string[]): Promise<PushMessage[]>;
}

interface PushBatch<Event> {
  event: Event;
  deviceIds: string[];
  attemptNumber: number;
}

export interface PushJobs<Event> {
  /** Enqueue this in the publishing transaction. It splits the recipients into batches. */
  fanOut: Job<Event>;
  sendBatch: Job<PushBatch<Event>>;
  /** Does the work of fanOut at once, for a transaction that then deletes the rows that name the recipients. */
  enqueueBatches: (transaction: Database, event: Event) => Promise<void>;
}

export function definePushJobs<Event>(topic: PushTopic<Event>): PushJobs<Event> {
  const sendBatch: Job<PushBatch<Event>> = {
    name: `send_${topic.name}_push`,
    async run(context, { event, deviceIds, attemptNumber }) {
      const messages = await topic.buildMessages(context.database, event, deviceIds);
      const transientFailures = await sendMessages(context, messages);
      if (transientFailures.length === 0 || attemptNumber >= MAX_SEND_ATTEMPT_COUNT) return;

      const retry = { event, deviceIds: listFailedDeviceIds(transientFailures), attemptNumber: attemptNumber + 1 };
      const delayMs = getRetryDelayMs(attemptNumber, transientFailures);
      await enqueueJob(context.database, sendBatch, retry, { delayMs });
    },
  };

  async function enqueueBatches(transaction: Database, event: Event): Promise<void> {
    const deviceIds = await topic.listDeviceIds(transaction, event);
    for (let startIndex = 0; startIndex < deviceIds.length; startIndex += BATCH_SIZE) {
      const batch = { event, deviceIds: deviceIds.slice(startIndex, startIndex + BATCH_SIZE), attemptNumber: 1 };
      await enqueueJob(transaction, sendBatch, batch);
    }
  }

  const fanOut: Job<Event> = {
    name: `fan_out_${topic.name}_push`,
    run: ({ database }, event) => database.transaction().execute((transaction) => enqueueBatches(transaction, event)),
  };

  return { fanOut, sendBatch, enqueueBatches };
}

/** Sends `messages`, logs failures and deletes devices with invalid tokens. Returns the transient failures. */
async function sendMessages(
  { database, pushSender, logger }: ServerContext,
  messages: PushMessage[],
): Promise<PushFailure[]> {
  const failures = (await Promise.all(messages.map((message) => pushSender.send(message)))).flat();
  if (failures.length === 0) return [];

  const reasons = [...new Set(failures.map((failure) => failure.reason))];
  logger.warn({ failureCount: failures.length, reasons }, 'push delivery failed');
  await deleteDevices(database, listFailedDeviceIds(failures.filter((failure) => failure.kind === 'invalid_token')));
  return failures.filter((failure) => failure.kind === 'transient');
}

function listFailedDeviceIds(failures: PushFailure[]): string[] {
  return failures.map((failure) => failure.device.id);
}

function getRetryDelayMs(attemptNumber: number, failures: PushFailure[]): number {
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (attemptNumber - 1);
  return Math.max(backoffMs, ...failures.map((failure) => failure.retryAfterMs ?? 0));
}
