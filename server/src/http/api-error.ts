import { ORPCError } from '@orpc/server';
import { ERROR_STATUSES, type ErrorCode } from '@wind-band/contract/errors';

/** An error that is sent to the client. `message` is technical; the app chooses the user's words by `code`. */
export class ApiError extends ORPCError<ErrorCode, unknown> {
  constructor(code: ErrorCode, message: string) {
    super(code, { status: ERROR_STATUSES[code], message });
  }
}
