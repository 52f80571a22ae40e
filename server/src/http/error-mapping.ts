import { ORPCError, ValidationError } from '@orpc/server';
import { isErrorCode } from '@wind-band/contract/errors';
import type { Logger } from 'pino';
import { getSystemErrorCode, isDatabaseUnavailableError } from '../database/connection-errors';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;
const DATA_EXCEPTION_PATTERN = /^22\w{3}$/;
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

function describeIssues({ issues }: ValidationError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path = [], message }) => {
      const keys = path.map((segment) => String(typeof segment === 'object' ? segment.key : segment));
      return `${keys.join('.') || 'input'} ${message}`;
    })
    .join('; ');
}

/** Converts anything that a route throws to the error that the client receives, and logs unexpected errors. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  const code = getSystemErrorCode(error);
  if (error instanceof ORPCError && code === 'BAD_REQUEST') {
    return new ApiError(
      'INVALID_INPUT',
      error.cause instanceof ValidationError ? describeIssues(error.cause) : error.message,
    );
  }
  if (error instanceof ORPCError && isErrorCode(code) && code !== 'INTERNAL_SERVER_ERROR') {
    return new ApiError(code, error.message);
  }
  if (DATA_EXCEPTION_PATTERN.test(code)) {
    return new ApiError('INVALID_INPUT', `a value is out of range or malformed (SQLSTATE ${code})`);
  }
  if (code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('NOT_FOUND', 'an id in the request refers to no existing record');
  }
  if (code === UNIQUE_VIOLATION || code === DEADLOCK_DETECTED) {
    return new ApiError('CONFLICT', `the request conflicts with another write (SQLSTATE ${code})`);
  }
  if (isDatabaseUnavailableError(error)) {
    logger.warn({ err: error }, 'database unavailable');
    return new ApiError('SERVICE_UNAVAILABLE', 'the database is unavailable; retry the request');
  }

  const cause = error instanceof Error ? error.cause : undefined;
  logger.error(
    { err: error, issues: cause instanceof ValidationError ? describeIssues(cause) : undefined },
    'request failed',
  );
  return new ApiError('INTERNAL_SERVER_ERROR', 'internal server error');
}
