import type { AccessTable } from './roles';

export const resultImportAccess: AccessTable = {};
