import { EDITOR, GUEST_OR_USER, type AccessTable } from './roles';

export const moderationAccess: AccessTable = {
  'POST /api/v1/me/reports': GUEST_OR_USER,
  'GET /api/v1/me/blocked-users': GUEST_OR_USER,
  'PUT /api/v1/me/blocked-users/{userId}': GUEST_OR_USER,
  'DELETE /api/v1/me/blocked-users/{userId}': GUEST_OR_USER,
  'GET /api/v1/editor/reports/{reportId}': EDITOR,
  'GET /api/v1/editor/moderated-content': EDITOR,
  'PUT /api/v1/editor/moderated-content/{id}/status': EDITOR,
  'GET /api/v1/editor/users/{userId}': EDITOR,
  'GET /api/v1/editor/suspended-users': EDITOR,
  'PUT /api/v1/editor/suspended-users/{userId}': EDITOR,
  'DELETE /api/v1/editor/suspended-users/{userId}': EDITOR,
  'GET /api/v1/editor/moderation-words': EDITOR,
  'POST /api/v1/editor/moderation-words': EDITOR,
  'DELETE /api/v1/editor/moderation-words/{wordId}': EDITOR,
};
