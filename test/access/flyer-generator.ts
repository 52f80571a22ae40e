import type { AccessTable } from './roles';

export const flyerGeneratorAccess: AccessTable = {};
