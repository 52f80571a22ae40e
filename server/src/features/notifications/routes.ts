import { forGuestOrUser } from '../../http/access';
import { replaceSessionDevice, updateNotificationSettings } from './queries';

export const notificationsRoutes = {
  registerDevice: forGuestOrUser.notifications.registerDevice.handler(({ context, input }) =>
    replaceSessionDevice(context.database, context.user, input),
  ),
  updateSettings: forGuestOrUser.notifications.updateSettings.handler(({ context, input }) =>
    updateNotificationSettings(context.database, context.user.id, input),
  ),
};
