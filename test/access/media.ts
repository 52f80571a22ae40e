import type { AccessTable } from './roles';

export const mediaAccess: AccessTable = {};
