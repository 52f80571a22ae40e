import type { AccessTable } from './roles';

export const reviewQueueAccess: AccessTable = {};
