import { EDITOR, USER, type AccessTable } from './roles';

export const groupRepresentativesAccess: AccessTable = {
  'GET /api/v1/me/applications': USER,
  'PUT /api/v1/me/applications/{applicationId}': USER,
  'DELETE /api/v1/me/applications/{applicationId}': USER,
  'GET /api/v1/me/groups/{groupId}/profile': USER,
  'PUT /api/v1/me/groups/{groupId}/profile': USER,
  'GET /api/v1/editor/representatives': EDITOR,
  'GET /api/v1/editor/applications/{applicationId}': EDITOR,
  'POST /api/v1/editor/applications/{applicationId}/approval': EDITOR,
  'POST /api/v1/editor/applications/{applicationId}/rejection': EDITOR,
  'POST /api/v1/editor/applications/{applicationId}/revocation': EDITOR,
};
