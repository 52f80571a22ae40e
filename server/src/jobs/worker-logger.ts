import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';
import { redactEmailAddresses } from '../logger';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](redactEmailAddresses(message)));
}
