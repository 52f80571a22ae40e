import { forGuestOrUser, forUser } from '../../http/access';
import { getAccount, updateProfile } from './queries';

export const accountRoutes = {
  get: forGuestOrUser.account.get.handler(({ context }) => getAccount(context.database, context.user.id)),
  updateProfile: forUser.account.updateProfile.handler(({ context, input }) =>
    updateProfile(context.database, context.user.id, input),
  ),
};
