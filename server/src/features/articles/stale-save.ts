import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../http/api-error';

/** For a save of an outdated revision. Throws STALE_POST unless it is a retry, whose `content` is already stored. */
export function requireRetry<Content extends object>(
  stored: Content & { id: string; revision: number },
  content: Content,
  expectedRevision: number | undefined,
): void {
  if (isDeepStrictEqual({ ...stored, ...content }, { ...stored })) return;
  throw new ApiError('STALE_POST', `id=${stored.id} has revision=${stored.revision}, expected ${expectedRevision}`);
}
