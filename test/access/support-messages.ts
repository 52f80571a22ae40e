import type { AccessTable } from './roles';

export const supportMessagesAccess: AccessTable = {};
