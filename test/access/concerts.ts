import { ANYONE, EDITOR, USER, type AccessTable } from './roles';

export const concertsAccess: AccessTable = {
  'GET /concerts/{concertId}/calendar.ics': ANYONE,
  'GET /api/v1/public/concerts': ANYONE,
  'GET /api/v1/public/concerts/{concertId}': ANYONE,
  'PUT /api/v1/me/flyers/{concertId}': USER,
  'GET /api/v1/editor/concerts': EDITOR,
  'GET /api/v1/editor/concerts/{concertId}': EDITOR,
  'PUT /api/v1/editor/concerts/{concertId}': EDITOR,
  'PUT /api/v1/editor/concerts/{concertId}/withdrawal': EDITOR,
  'DELETE /api/v1/editor/concerts/{concertId}/withdrawal': EDITOR,
  'GET /api/v1/editor/concerts/{concertId}/duplicates': EDITOR,
  'POST /api/v1/editor/concerts/{concertId}/acceptance': EDITOR,
  'POST /api/v1/editor/concerts/{concertId}/attachment': EDITOR,
  'POST /api/v1/editor/concerts/{concertId}/rejection': EDITOR,
};
