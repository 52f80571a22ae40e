import { MAX_GROUP_NAME_LENGTH } from '@wind-band/contract/groups';
import { getPlaceName, splitPublicFounder } from './founder';
import { splitJointName, type JointMember } from './joint-name';
import { splitAtKindWord } from './kind-word';
import { parseListedName } from './listed-name';
import { normalizeName, SEPARATOR } from './name-text';
import { parsePrintedName, type PrintedName } from './printed-name';
import { resolveSchool, type DirectoryIndex, type SchoolResolution } from './resolve-school';
import type { DirectoryEntry, NameQuery } from './types';

/** Bounds the work of one call: the number of schools in all of its joint names. */
const MAX_MEMBER_COUNT = 1000;

type Member = Omit<JointMember, 'names'> & { names: PrintedName[] };

export interface ParsedQuery extends NameQuery {
  wholeName: PrintedName;
  /** Each way to read the name as several schools. */
  memberLists: Member[][];
}

export interface NameResolution {
  /** Empty unless every school of the name is certain. */
  matches: DirectoryEntry[];
  fittingEntries: DirectoryEntry[];
  candidates: DirectoryEntry[];
}

/** A name above MAX_GROUP_NAME_LENGTH is read as empty, and a joint name beyond MAX_MEMBER_COUNT as a whole only. */
export function parseQueries<Query extends NameQuery>(queries: Query[]): (Query & ParsedQuery)[] {
  let memberCount = 0;
  return queries.map((query) => {
    const normalizedName = query.name.length > MAX_GROUP_NAME_LENGTH ? '' : normalizeName(query.name);
    const parseName = (name: string): PrintedName => parsePrintedName(name, query.groupType);
    const parseMember = (member: JointMember): Member => ({ ...member, names: member.names.map(parseName) });

    const memberLists = memberCount < MAX_MEMBER_COUNT ? splitJointName(normalizedName) : [];
    memberCount += memberLists.flat().length;
    return {
      ...query,
      wholeName: parseName(normalizedName),
      memberLists: memberLists.map((members) => members.map(parseMember)),
    };
  });
}

export function listPrintedNames({ wholeName, memberLists }: ParsedQuery): PrintedName[] {
  return [wholeName, ...memberLists.flat().flatMap((member) => member.names)];
}

function resolveMember(member: Member, query: NameQuery, index: DirectoryIndex): SchoolResolution {
  const resolutions = member.names.map((name) => resolveSchool(name, query, index));
  const candidates = resolutions.flatMap((resolution) => resolution.candidates);
  return (
    resolutions.find(({ fittingEntries }) => fittingEntries.length > 0) ?? {
      match: null,
      fittingEntries: [],
      candidates,
    }
  );
}

/** In 遠軽中学校・南中学校, the second school is the 南中学校 of the first school's municipality. */
function findNeighbor({ fittingEntries }: SchoolResolution, partners: DirectoryEntry[]): DirectoryEntry | undefined {
  const neighbors = fittingEntries.filter((entry) =>
    partners.some(
      (partner) =>
        partner.municipality !== null &&
        partner.municipality === entry.municipality &&
        partner.prefecture === entry.prefecture &&
        partner.isPublic === entry.isPublic,
    ),
  );
  return neighbors.length === 1 ? neighbors[0] : undefined;
}

function hasSameFounder(left: DirectoryEntry | undefined, right: DirectoryEntry | undefined): boolean {
  if (left === undefined || right === undefined || left.prefecture !== right.prefecture) return false;
  const [leftAuthority, rightAuthority] = [left, right].map(({ name }) => splitPublicFounder(name)?.founder.authority);
  return leftAuthority === rightAuthority && Boolean(left.isPublic) === Boolean(right.isPublic);
}

function resolveMembers(members: Member[], query: NameQuery, index: DirectoryIndex): NameResolution {
  const resolutions = members.map((member) => resolveMember(member, query, index));
  const partners = resolutions.flatMap(({ match }) => match ?? []);
  const matches = resolutions.flatMap((resolution) => resolution.match ?? findNeighbor(resolution, partners) ?? []);
  const isCertain =
    matches.length === members.length &&
    members.every(
      ({ isAffiliate }, memberIndex) => !isAffiliate || hasSameFounder(matches[memberIndex - 1], matches[memberIndex]),
    );
  return {
    matches: isCertain ? [...new Set(matches)] : [],
    fittingEntries: resolutions.flatMap(({ fittingEntries }) => fittingEntries),
    candidates: [...partners, ...resolutions.flatMap(({ candidates }) => candidates)],
  };
}

/** 遠軽・南中学校 fits 遠軽町立南中学校 only if its separator is ignored, and can equally be two schools. */
function ignoresSeparator(query: ParsedQuery, entry: DirectoryEntry): boolean {
  const hasSeparator = (name: string): boolean => normalizeName(name).includes(SEPARATOR);
  const hasKindWord = splitAtKindWord(entry.name) !== null;
  return hasKindWord && hasSeparator(query.name) && ![entry.name, ...entry.aliases].some(hasSeparator);
}

/** Newspapers print a municipality before the school. 盛岡・北陵中 is one school, as there is no 盛岡中. */
function startsWithMunicipality(
  { memberLists: [members], ...query }: ParsedQuery,
  entry: DirectoryEntry,
  index: DirectoryIndex,
): boolean {
  const [firstPart] = normalizeName(query.name).split(SEPARATOR);
  const { founder } = parseListedName(entry.name, entry);
  return (
    members?.[0] !== undefined &&
    firstPart === getPlaceName(founder.municipality) &&
    resolveMember(members[0], query, index).fittingEntries.length === 0
  );
}

/** Reads a name as one school or group and, if none fits, as a joint band. */
export function resolveName(query: ParsedQuery, index: DirectoryIndex): NameResolution {
  const whole = resolveSchool(query.wholeName, query, index);
  const { match } = whole;
  if (match !== null && (!ignoresSeparator(query, match) || startsWithMunicipality(query, match, index))) {
    return { ...whole, matches: [match] };
  }

  const joints = query.memberLists.map((members) => resolveMembers(members, query, index));
  const matchedJoint = joints.find(({ matches }) => matches.length > 0);
  if (matchedJoint !== undefined && whole.fittingEntries.length === 0) return matchedJoint;

  return {
    matches: [],
    fittingEntries: [whole, ...joints].flatMap(({ fittingEntries }) => fittingEntries),
    candidates: [...whole.fittingEntries, ...[...joints, whole].flatMap(({ candidates }) => candidates)],
  };
}
