import type { GroupType } from '@wind-band/contract/groups';
import type { SchoolKind } from '../../database/schema';

/** The type of a school's group. Technical colleges (高専) compete in the university division. */
export const GROUP_TYPE_BY_KIND: Record<SchoolKind, GroupType> = {
  elementary: 'other',
  junior_high: 'junior_high',
  compulsory: 'junior_high',
  high: 'high',
  secondary: 'high',
  technical_college: 'university',
  junior_college: 'university',
  university: 'university',
};
