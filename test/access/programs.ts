import { ANYONE, EDITOR, GUEST_OR_USER, USER, type AccessTable } from './roles';

export const programsAccess: AccessTable = {
  'GET /concerts/{concertId}': ANYONE,
  'GET /api/v1/public/concerts/{concertId}/program': ANYONE,
  'GET /api/v1/concerts/{concertId}/program/members': GUEST_OR_USER,
  'GET /api/v1/organizer/concerts/{concertId}/program': USER,
  'PUT /api/v1/organizer/concerts/{concertId}/program': USER,
  'POST /api/v1/organizer/concerts/{concertId}/program/withdrawal': USER,
  'GET /api/v1/editor/concerts/{concertId}/program/takedown': EDITOR,
  'PUT /api/v1/editor/concerts/{concertId}/program/takedown': EDITOR,
  'DELETE /api/v1/editor/concerts/{concertId}/program/takedown': EDITOR,
};
