import { EDITOR, USER, type AccessTable } from './roles';

export const organizersAccess: AccessTable = {
  'GET /api/v1/organizer/concerts': USER,
  'GET /api/v1/organizer/concerts/{concertId}': USER,
  'PUT /api/v1/organizer/concerts/{concertId}': USER,
  'POST /api/v1/organizer/concerts/{concertId}/withdrawal': USER,
  'GET /api/v1/organizer/concerts/{concertId}/poster.pdf': USER,
  'GET /api/v1/me/concert-claims/{concertId}': USER,
  'PUT /api/v1/me/concert-claims/{concertId}': USER,
  'POST /api/v1/me/concert-claims/{concertId}/as-representative': USER,
  'GET /api/v1/editor/concert-claims/{claimId}': EDITOR,
  'POST /api/v1/editor/concert-claims/{claimId}/approval': EDITOR,
  'POST /api/v1/editor/concert-claims/{claimId}/rejection': EDITOR,
};
