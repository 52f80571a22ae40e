import type { AccessTable } from './roles';

export const contributionsAccess: AccessTable = {};
