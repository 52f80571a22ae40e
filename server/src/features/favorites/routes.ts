import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { forGuestOrUser } from '../../http/access';
import { deleteFavorite, listFavorites } from './queries';
import { addFavorite } from './service';

export const favoritesRoutes = {
  list: forGuestOrUser.favorites.list.handler(({ context }) =>
    listFavorites(context.database, context.user.id, getTokyoDate(context.clock.getCurrentTime())),
  ),
  add: forGuestOrUser.favorites.add.handler(({ context, input }) => addFavorite(context, input.groupId)),
  remove: forGuestOrUser.favorites.remove.handler(({ context, input }) =>
    deleteFavorite(context.database, context.user.id, input.groupId),
  ),
};
