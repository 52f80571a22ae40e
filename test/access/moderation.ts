import type { AccessTable } from './roles';

export const moderationAccess: AccessTable = {};
