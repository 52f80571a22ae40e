import { ANYONE, EDITOR, GUEST_OR_USER, type AccessTable } from './roles';

export const resultsAccess: AccessTable = {
  'GET /health': ANYONE,
  'GET /ready': ANYONE,
  'GET /api/v1/openapi.json': ANYONE,

  'POST /api/v1/auth/guest': ANYONE,
  'POST /api/v1/auth/sign-up': ANYONE,
  'POST /api/v1/auth/sign-in': ANYONE,
  'POST /api/v1/auth/sign-in-code': ANYONE,
  'POST /api/v1/auth/password-reset': ANYONE,
  'POST /api/v1/auth/resend-code': ANYONE,
  'POST /api/v1/auth/verify-code': ANYONE,
  'POST /api/v1/auth/sign-out': GUEST_OR_USER,

  'GET /competitions/{competitionId}': ANYONE,
  'GET /groups/{groupId}': ANYONE,
  'GET /api/v1/public/competitions': ANYONE,
  'GET /api/v1/public/competition-filters': ANYONE,
  'GET /api/v1/public/competitions/{competitionId}': ANYONE,
  'GET /api/v1/public/groups/{groupId}/results': ANYONE,
  'GET /api/v1/editor/competitions': EDITOR,
  'GET /api/v1/editor/competitions/{competitionId}': EDITOR,
  'GET /api/v1/editor/competitions/{competitionId}/revisions': EDITOR,
  'POST /api/v1/editor/competitions/{competitionId}/publication-preview': EDITOR,
  'PUT /api/v1/editor/competitions/{competitionId}': EDITOR,
  'POST /api/v1/editor/competitions/{competitionId}/withdrawal': EDITOR,
  'DELETE /api/v1/editor/competitions/{competitionId}': EDITOR,

  'GET /api/v1/me/favorites': GUEST_OR_USER,
  'PUT /api/v1/me/favorites/{groupId}': GUEST_OR_USER,
  'DELETE /api/v1/me/favorites/{groupId}': GUEST_OR_USER,

  'PUT /api/v1/me/device': GUEST_OR_USER,
  'PATCH /api/v1/me/notification-settings': GUEST_OR_USER,
};
