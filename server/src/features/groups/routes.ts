import { forAnyone, forEditor } from '../../http/access';
import { deleteAlias, listAliases } from './alias-queries';
import { addAlias, mergeGroups, updateGroup } from './editing-service';
import { searchGroups } from './search-query';
import { createGroup, getGroup } from './service';

export const groupsRoutes = {
  search: forAnyone.groups.search.handler(({ context, input }) => searchGroups(context.database, input)),
  get: forAnyone.groups.get.handler(({ context, input }) => getGroup(context, input.groupId)),
  create: forEditor.groups.create.handler(({ context, input }) => createGroup(context, input)),
  update: forEditor.groups.update.handler(({ context, input }) => updateGroup(context, input)),
  merge: forEditor.groups.merge.handler(({ context, input }) => mergeGroups(context, input)),
  listAliases: forEditor.groups.listAliases.handler(({ context, input }) =>
    listAliases(context.database, input.groupId),
  ),
  addAlias: forEditor.groups.addAlias.handler(({ context, input }) => addAlias(context, input)),
  removeAlias: forEditor.groups.removeAlias.handler(({ context, input }) =>
    deleteAlias(context.database, input.groupId, input.name),
  ),
};
