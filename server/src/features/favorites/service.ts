import { MAX_FAVORITE_COUNT } from '@wind-band/contract/favorites';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { lockUser } from '../account/queries';
import { countFavorites, insertFavorite } from './queries';

export async function addFavorite({ database, user }: UserContext, groupId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    const isInserted = await insertFavorite(transaction, user.id, groupId);
    if (isInserted && (await countFavorites(transaction, user.id)) > MAX_FAVORITE_COUNT) {
      throw new ApiError('FAVORITE_LIMIT_EXCEEDED', `a user can have at most ${MAX_FAVORITE_COUNT} favorites`);
    }
  });
}
