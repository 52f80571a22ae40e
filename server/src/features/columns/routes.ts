import { forAnyone, forEditor, forUser } from '../../http/access';
import { deleteColumn, listAllColumns, listPublishedColumns } from './queries';
import { getColumn, getColumnForUser, getPublicColumn, saveColumn } from './service';

export const columnsRoutes = {
  list: forAnyone.columns.list.handler(({ context, input }) => listPublishedColumns(context.database, input.cursor)),
  get: forAnyone.columns.get.handler(({ context, input }) => getPublicColumn(context, input.columnId)),
  getForUser: forUser.columns.getForUser.handler(({ context, input }) => getColumnForUser(context, input.columnId)),
  listForEditor: forEditor.columns.listForEditor.handler(({ context, input }) =>
    listAllColumns(context.database, input.cursor),
  ),
  getForEditor: forEditor.columns.getForEditor.handler(({ context, input }) =>
    getColumn(context.database, input.columnId),
  ),
  save: forEditor.columns.save.handler(({ context, input }) => saveColumn(context, input)),
  delete: forEditor.columns.delete.handler(({ context, input }) => deleteColumn(context.database, input.columnId)),
};
