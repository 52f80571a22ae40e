import { ANYONE, USER, type AccessTable } from './roles';

export const mediaAccess: AccessTable = {
  'POST /api/v1/media': USER,
  'GET /api/v1/media/{mediaId}/full.jpg': ANYONE,
  'GET /api/v1/media/{mediaId}/thumbnail.jpg': ANYONE,
};
