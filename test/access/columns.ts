import type { AccessTable } from './roles';

export const columnsAccess: AccessTable = {};
