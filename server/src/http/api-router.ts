import { accountRoutes } from '../features/account/routes';
import { authRoutes } from '../features/auth/routes';
import { competitionsRoutes } from '../features/competitions/routes';
import { favoritesRoutes } from '../features/favorites/routes';
import { groupsRoutes } from '../features/groups/routes';
import { notificationsRoutes } from '../features/notifications/routes';
import { forAnyone } from './access';

export const apiRouter = forAnyone.router({
  account: accountRoutes,
  auth: authRoutes,
  competitions: competitionsRoutes,
  favorites: favoritesRoutes,
  groups: groupsRoutes,
  notifications: notificationsRoutes,
});
