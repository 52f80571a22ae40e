import { ApiError } from '../../http/api-error';

/** Call it in the transaction that wrote `savedRevision`, which then rolls back if another save came in between. */
export function requireConsecutiveRevision(expectedRevision: number, savedRevision: number): void {
  if (savedRevision !== expectedRevision + 1) {
    throw new ApiError(
      'EDIT_CONFLICT',
      `expectedRevision=${expectedRevision}, but revision=${savedRevision - 1} is stored`,
    );
  }
}
