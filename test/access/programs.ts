import type { AccessTable } from './roles';

export const programsAccess: AccessTable = {};
