import type { AccessTable } from './roles';

export const groupRepresentativesAccess: AccessTable = {};
