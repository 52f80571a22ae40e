import { ARTICLES_ERRORS } from './articles';
import { AUTH_ERRORS } from './auth';
import { COMPETITIONS_ERRORS } from './competitions';
import { CONCERTS_ERRORS } from './concerts';
import { CONTRIBUTIONS_ERRORS } from './contributions';
import { FAVORITES_ERRORS } from './favorites';
import { FLYER_GENERATOR_ERRORS } from './flyer-generator';
import { GROUP_REPRESENTATIVES_ERRORS } from './group-representatives';
import { GROUPS_ERRORS } from './groups';
import { MEDIA_ERRORS } from './media';
import { MODERATION_ERRORS } from './moderation';
import { ORGANIZERS_ERRORS } from './organizers';
import { PLANS_ERRORS } from './plans';
import { PROGRAMS_ERRORS } from './programs';
import { RESULT_IMPORT_ERRORS } from './result-import';
import { SUPPORT_MESSAGES_ERRORS } from './support-messages';
import { SURVEYS_ERRORS } from './surveys';
import { TICKETS_ERRORS } from './tickets';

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
  ...RESULT_IMPORT_ERRORS,
  ...MEDIA_ERRORS,
  ...CONCERTS_ERRORS,
  ...CONTRIBUTIONS_ERRORS,
  ...GROUP_REPRESENTATIVES_ERRORS,
  ...ARTICLES_ERRORS,
  ...SUPPORT_MESSAGES_ERRORS,
  ...MODERATION_ERRORS,
  ...PLANS_ERRORS,
  ...ORGANIZERS_ERRORS,
  ...PROGRAMS_ERRORS,
  ...TICKETS_ERRORS,
  ...SURVEYS_ERRORS,
  ...FLYER_GENERATOR_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERROR_STATUSES, code);
}
