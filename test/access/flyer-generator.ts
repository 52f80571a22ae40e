import { USER, type AccessTable } from './roles';

export const flyerGeneratorAccess: AccessTable = {
  'GET /api/v1/organizer/concerts/{concertId}/flyer-setup': USER,
  'POST /api/v1/organizer/concerts/{concertId}/flyer-backgrounds': USER,
  'POST /api/v1/organizer/concerts/{concertId}/flyer-preview': USER,
  'PUT /api/v1/organizer/concerts/{concertId}/generated-flyer': USER,
  'POST /api/v1/organizer/flyer.jpg': USER,
};
