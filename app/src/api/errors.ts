import { isErrorCode, type ErrorCode } from '@wind-band/contract/errors';

export type AppErrorCode = ErrorCode | 'NETWORK_ERROR';

/** A request that the server refused, or that got no answer from it (NETWORK_ERROR). */
export class RequestError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Builds the error for a failed response. A body without one of our codes comes from a proxy, not from the server. */
export function toRequestError(status: number, body: unknown): RequestError {
  const code = typeof body === 'object' && body !== null && 'code' in body ? body.code : undefined;
  return new RequestError(isErrorCode(code) ? code : 'NETWORK_ERROR', `status=${status} body=${JSON.stringify(body)}`);
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof RequestError ? error.code : 'INTERNAL_SERVER_ERROR';
}

/** True if the server could not be reached or cannot serve any request for now. */
export function isConnectivityError(error: unknown): boolean {
  return ['NETWORK_ERROR', 'SERVICE_UNAVAILABLE'].includes(getErrorCode(error));
}

/** True if the server says that the caller may not see the data, so that a saved copy must not be shown either. */
export function isRevokedAccessError(error: unknown): boolean {
  return ['NOT_FOUND', 'FORBIDDEN', 'EDITOR_REQUIRED'].includes(getErrorCode(error));
}
