import type { AccessTable } from './roles';

export const ticketsAccess: AccessTable = {};
