import { AUTH_ERRORS } from './auth';
import { COMPETITIONS_ERRORS } from './competitions';
import { FAVORITES_ERRORS } from './favorites';
import { GROUPS_ERRORS } from './groups';

/** The HTTP status of every error code. */
export const ERROR_STATUSES = {
  INVALID_INPUT: 400,
  UNAUTHORIZED: 401,
  SIGN_IN_REQUIRED: 403,
  EDITOR_REQUIRED: 403,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_SERVER_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
  ...AUTH_ERRORS,
  ...COMPETITIONS_ERRORS,
  ...FAVORITES_ERRORS,
  ...GROUPS_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERROR_STATUSES, code);
}
