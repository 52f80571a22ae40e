import { accountAccess } from './account';
import { groupsAccess } from './groups';
import { resultsAccess } from './results';
import type { AccessTable } from './roles';

export const ACCESS_TABLE: AccessTable = {
  ...accountAccess,
  ...groupsAccess,
  ...resultsAccess,
};
