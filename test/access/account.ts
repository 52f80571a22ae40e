import { ANYONE, GUEST_OR_USER, USER, type AccessTable } from './roles';

export const accountAccess: AccessTable = {
  'GET /api/v1/me': GUEST_OR_USER,
  'PUT /api/v1/me/profile': USER,
  'GET /api/v1/me/deletion-impact': GUEST_OR_USER,
  'DELETE /api/v1/me': GUEST_OR_USER,
  'GET /account-deletion': ANYONE,
  'POST /account-deletion': ANYONE,
  'POST /account-deletion/confirmation': ANYONE,
  'GET /terms': ANYONE,
  'GET /privacy': ANYONE,
  'GET /commercial-notice': ANYONE,
};
