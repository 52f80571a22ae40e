import type { GroupType } from '@wind-band/contract/groups';
import type { SchoolKind } from '../../../database/schema';
import { listPartialNames } from './abbreviation';
import { getPlaceName, type Founder } from './founder';
import type { ListedName } from './listed-name';
import { normalizeName } from './name-text';
import type { Interpretation, PrintedName } from './printed-name';
import type { DirectoryEntry } from './types';
import { KINDS_BY_GROUP_TYPE } from './vocabulary';

/** How well a printed name fits a listed one. A higher value is a better fit. */
export const FIT = {
  none: 0,
  /** The proper name agrees, but the founder, kind or campus does not. Only offered as a candidate. */
  conflicting: 1,
  /** The printed name lacks the school's corporation or university. */
  partial: 2,
  abbreviated: 3,
  sameProperName: 4,
  sameFounderAndName: 5,
} as const;

function isInMunicipality(municipality: string, listed: ListedName, entry: DirectoryEntry): boolean {
  return municipality === (listed.founder.municipality || normalizeName(entry.municipality ?? ''));
}

function hasAuthority(authority: string, { founder }: ListedName, entry: DirectoryEntry): boolean {
  if (founder.authority !== '') return authority === founder.authority;
  if (authority === '国' || authority === '私') return !entry.isPublic;
  if (!entry.isPublic) return false;

  // Some public schools are listed without 立: 宮城県仙台第一, 福井市大東, 松岡.
  if (founder.prefecture !== '') return authority === '県';
  if (authority === '県') return founder.municipality === '';
  return entry.municipality?.endsWith(authority) ?? false;
}

function hasFounder(founder: Founder, listed: ListedName, entry: DirectoryEntry): boolean {
  return (
    (founder.prefecture === '' || founder.prefecture === entry.prefecture) &&
    (founder.municipality === '' || isInMunicipality(founder.municipality, listed, entry)) &&
    (founder.authority === '' || hasAuthority(founder.authority, listed, entry))
  );
}

export function isLocationOf(text: string, entry: DirectoryEntry): boolean {
  const locations = [entry.prefecture, normalizeName(entry.municipality ?? '')];
  return locations.some((location) => text === location || text === getPlaceName(location));
}

/** A location after the name, as in 東中学校(川口市), is not a campus. */
function hasBranch(branch: string, listed: ListedName, entry: DirectoryEntry): boolean {
  if (branch === '' || listed.branch !== '') return branch === listed.branch;
  return isLocationOf(branch, entry);
}

function shareDivision(leftKinds: SchoolKind[], rightKind: SchoolKind): boolean {
  return Object.values(KINDS_BY_GROUP_TYPE).some(
    (kinds) => kinds.includes(rightKind) && leftKinds.some((kind) => kinds.includes(kind)),
  );
}

function compareProperNames(printed: Interpretation, listed: ListedName, entry: DirectoryEntry): number {
  const location = printed.founder.municipality || printed.founder.prefecture;
  const hasSameFounder = location !== '' && location === (listed.founder.municipality || listed.founder.prefecture);
  if (hasSameFounder && printed.properName === listed.properName) return FIT.sameFounderAndName;
  // 川口市立川口 was one of the schools that merged into 川口市立高等学校; only 市立川口 abbreviates the latter.
  if (hasSameFounder && (listed.properName === '' || printed.properName === '')) return FIT.conflicting;
  if (listed.spellings.includes(printed.properName)) return FIT.sameProperName;
  if (printed.abbreviations.some((text) => listed.abbreviations.includes(text))) return FIT.abbreviated;

  if (entry.isPublic || listed.founder.authority !== '') return FIT.none;
  const { withoutCorporation } = printed;
  if (listed.abbreviations.includes(withoutCorporation)) {
    // Any corporation can name a school after its city: ○○学園横浜 need not be 横浜高等学校.
    const isGeneric = isLocationOf(withoutCorporation, entry) && !printed.properName.startsWith(withoutCorporation);
    return isGeneric ? FIT.conflicting : FIT.abbreviated;
  }
  const partialNames = listPartialNames(listed.properName, entry);
  return printed.abbreviations.some((text) => partialNames.includes(text)) ? FIT.partial : FIT.none;
}

function compareInterpretation(printed: Interpretation, listed: ListedName, entry: DirectoryEntry): number {
  const kinds = [listed.kind, entry.kind].filter((kind) => kind !== null);
  if (!kinds.some((kind) => shareDivision(printed.kinds, kind))) return FIT.none;

  const fit = compareProperNames(printed, listed, entry);
  const isConsistent =
    kinds.some((kind) => printed.kinds.includes(kind)) &&
    hasFounder(printed.founder, listed, entry) &&
    hasBranch(printed.branch, listed, entry);
  return isConsistent ? fit : Math.min(fit, FIT.conflicting);
}

/** Clubs and adult bands enter divisions of several types: a regional club plays among junior high schools. */
function canEnterDivision(entry: DirectoryEntry, groupType: GroupType | null): boolean {
  if (groupType === null || groupType === entry.type) return true;
  if (entry.kind !== null) return KINDS_BY_GROUP_TYPE[groupType].includes(entry.kind);
  return ['workplace', 'community', 'other'].includes(entry.type);
}

interface Comparison {
  printed: PrintedName;
  groupType: GroupType | null;
  listed: ListedName;
  entry: DirectoryEntry;
}

/** Returns the FIT value of a printed name for `listed`, which is the name or an alias of `entry`. */
export function calculateFit({ printed, groupType, listed, entry }: Comparison): number {
  // Among adult bands, a name that only starts with a school's belongs to its alumni or parents.
  const isAdultDivision = groupType === 'workplace' || groupType === 'community';
  const maxFit = isAdultDivision && entry.type !== 'university' ? FIT.conflicting : FIT.sameFounderAndName;
  const fits = printed.interpretations.map((interpretation) =>
    Math.min(maxFit, compareInterpretation(interpretation, listed, entry)),
  );
  if (printed.fullText === listed.fullText) {
    fits.push(printed.hasKindWord || canEnterDivision(entry, groupType) ? FIT.sameProperName : FIT.conflicting);
  }
  return Math.max(FIT.none, ...fits);
}
