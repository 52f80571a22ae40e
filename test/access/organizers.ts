import type { AccessTable } from './roles';

export const organizersAccess: AccessTable = {};
