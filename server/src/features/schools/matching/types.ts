import type { GroupType } from '@wind-band/contract/groups';
import type { Prefecture } from '@wind-band/contract/prefectures';
import type { SchoolKind } from '../../../database/schema';

export interface Location {
  prefecture: string;
  municipality: string | null;
}

export interface NameQuery {
  name: string;
  /** Empty for the whole country. */
  prefectures: Prefecture[];
  groupType: GroupType | null;
  /** Printed beside the name: 浜松市, or 浜松, which can also be a federation's district. */
  municipality?: string | null;
}

/** A group, or a listed school that has no group. The school's fields are null for a group without a school code. */
export interface DirectoryEntry {
  id: string;
  schoolCode: string | null;
  name: string;
  aliases: string[];
  prefecture: Prefecture;
  municipality: string | null;
  type: GroupType;
  hasActivity: boolean;
  kind: SchoolKind | null;
  isPublic: boolean | null;
  isClosed: boolean | null;
  successorCode: string | null;
  /** The keys of the name and of every alias. */
  matchKeys: string[];
}
