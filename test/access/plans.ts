import type { AccessTable } from './roles';

export const plansAccess: AccessTable = {};
