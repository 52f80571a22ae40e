import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { loadTextFilter } from './word-queries';

/** A display name appears beside every message and article of its user, so it must pass the same filter. */
export async function requireAcceptableDisplayName(database: Database, displayName: string): Promise<void> {
  const filter = await loadTextFilter(database);
  if (filter.getStatus(displayName) === 'hidden') {
    throw new ApiError('DISPLAY_NAME_NOT_ALLOWED', 'displayName holds a blocked word or contact details');
  }
}
