import { GUEST_OR_USER, USER, type AccessTable } from './roles';

export const accountAccess: AccessTable = {
  'GET /api/v1/me': GUEST_OR_USER,
  'PUT /api/v1/me/profile': USER,
};
