import { USER, type AccessTable } from './roles';

export const plansAccess: AccessTable = {
  'GET /api/v1/me/subscription': USER,
  'POST /api/v1/me/subscription/purchase': USER,
  'POST /api/v1/me/subscription/restore': USER,
  'POST /api/v1/me/subscription/cancellation': USER,
  'POST /api/v1/me/subscription/refresh': USER,
  // Only the payment provider's own Authorization header is accepted.
  'POST /api/v1/payment-callbacks': [],
};
