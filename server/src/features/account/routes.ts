import { forGuestOrUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { getDeletionImpact } from './deletion-queries';
import { getAccount } from './queries';
import { changeProfile, deleteAccount } from './service';

export const accountRoutes = {
  get: forGuestOrUser.account.get.handler(({ context }) => getAccount(context.database, context.user.id)),
  updateProfile: forUnsuspendedUser.account.updateProfile.handler(({ context, input }) =>
    changeProfile(context, input),
  ),
  getDeletionImpact: forGuestOrUser.account.getDeletionImpact.handler(({ context }) =>
    getDeletionImpact(context.database, context.user.id),
  ),
  remove: forGuestOrUser.account.remove.handler(({ context }) => deleteAccount(context, context.user.id)),
};
