import { ANYONE, EDITOR, type AccessTable } from './roles';

export const groupsAccess: AccessTable = {
  'GET /api/v1/public/groups': ANYONE,
  'GET /api/v1/public/groups/{groupId}': ANYONE,
  'POST /api/v1/editor/groups': EDITOR,
  'PUT /api/v1/editor/groups/{groupId}': EDITOR,
  'POST /api/v1/editor/groups/{groupId}/merge': EDITOR,
  'GET /api/v1/editor/groups/{groupId}/aliases': EDITOR,
  'POST /api/v1/editor/groups/{groupId}/aliases': EDITOR,
  'DELETE /api/v1/editor/groups/{groupId}/aliases': EDITOR,
};
