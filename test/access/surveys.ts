import type { AccessTable } from './roles';

export const surveysAccess: AccessTable = {};
