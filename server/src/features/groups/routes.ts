import { forAnyone, forEditor } from '../../http/access';
import { searchGroups } from './search-query';
import { createGroup, getGroup } from './service';

export const groupsRoutes = {
  search: forAnyone.groups.search.handler(({ context, input }) => searchGroups(context.database, input)),
  get: forAnyone.groups.get.handler(({ context, input }) => getGroup(context, input.groupId)),
  create: forEditor.groups.create.handler(({ context, input }) => createGroup(context, input)),
};
