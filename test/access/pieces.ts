import { ANYONE, type AccessTable } from './roles';

export const piecesAccess: AccessTable = {
  'GET /api/v1/public/pieces': ANYONE,
  'GET /api/v1/public/piece-performances': ANYONE,
  'GET /api/v1/public/piece-statistics': ANYONE,
};
