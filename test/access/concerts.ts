import type { AccessTable } from './roles';

export const concertsAccess: AccessTable = {};
