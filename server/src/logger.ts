import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { getSystemErrorCode } from './database/connection-errors';

const EMAIL_ADDRESS_PATTERN = /[\w.+'"?=-]+@[\w-]+(?:\.[\w-]+)+/g;

export function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[email]');
}

// Other properties of an error can hold user data, such as `detail` from PostgreSQL and `rejected` from SMTP.
function serializeError(error: Error): { code: string; stack: string } {
  return { code: getSystemErrorCode(error), stack: redactEmailAddresses(error.stack ?? String(error)) };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
