import { USER, type AccessTable } from './roles';

export const flyerGeneratorAccess: AccessTable = {
  'GET /api/v1/me/concerts/{concertId}/flyer-setup': USER,
  'POST /api/v1/me/concerts/{concertId}/flyer-backgrounds': USER,
  'POST /api/v1/me/concerts/{concertId}/flyer-preview': USER,
  'PUT /api/v1/me/concerts/{concertId}/generated-flyer': USER,
  'POST /api/v1/me/flyer.jpg': USER,
};
