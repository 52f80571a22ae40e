import type { AccessTable } from './roles';

export const piecesAccess: AccessTable = {};
