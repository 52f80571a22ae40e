import { forAnyone, forUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { listHiddenMessages, listVisibleMessages } from './queries';
import { removeMessage, sendMessage } from './service';

export const supportMessagesRoutes = {
  list: forAnyone.supportMessages.list.handler(({ context, input }) => listVisibleMessages(context.database, input)),
  listOwnHidden: forUser.supportMessages.listOwnHidden.handler(({ context, input }) =>
    listHiddenMessages(context.database, context.user.id, input.groupId),
  ),
  send: forUnsuspendedUser.supportMessages.send.handler(({ context, input }) => sendMessage(context, input)),
  remove: forUser.supportMessages.remove.handler(({ context, input }) => removeMessage(context, input.messageId)),
};
