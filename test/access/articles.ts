import type { AccessTable } from './roles';

export const articlesAccess: AccessTable = {};
