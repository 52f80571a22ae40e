import { oc } from '@orpc/contract';
import { Cursor, Id, NoContent, NullableText, Text } from './fields';
import { Prefecture } from './prefectures';
import { type } from './schema';

export const MAX_GROUP_NAME_LENGTH = 200;
export const MAX_MUNICIPALITY_LENGTH = 50;
export const MAX_SEARCH_TEXT_LENGTH = 200;
export const MAX_ALIAS_COUNT = 100;
export const MAX_CANDIDATE_COUNT = 40;

export const GROUPS_ERRORS = { DUPLICATE_GROUP: 409, SAME_GROUP: 409, ALIAS_LIMIT_EXCEEDED: 409 } as const;

export const GROUP_TYPES = ['junior_high', 'high', 'university', 'workplace', 'community', 'other'] as const;
export const GroupType = type.enumerated(...GROUP_TYPES);
export type GroupType = typeof GroupType.infer;

export const GroupName = Text.to(`1 <= string <= ${MAX_GROUP_NAME_LENGTH}`);
export const SearchText = Text.to(`string <= ${MAX_SEARCH_TEXT_LENGTH}`);

export const GroupSummary = type({
  id: Id,
  name: 'string',
  prefecture: Prefecture,
  municipality: 'string | null',
  type: GroupType,
});
export type GroupSummary = typeof GroupSummary.infer;

export const Group = GroupSummary.merge({ kana: 'string | null', intro: 'string | null', schoolCode: 'string | null' });
export type Group = typeof Group.infer;

export const GroupInput = type({
  name: GroupName,
  kana: NullableText.to(`string <= ${MAX_GROUP_NAME_LENGTH} | null`),
  prefecture: Prefecture,
  municipality: NullableText.to(`string <= ${MAX_MUNICIPALITY_LENGTH} | null`),
  type: GroupType,
});
export type GroupInput = typeof GroupInput.infer;

export const GroupUpdateInput = GroupInput.merge({ groupId: Id });
export type GroupUpdateInput = typeof GroupUpdateInput.infer;

export const GroupAliasInput = type({
  groupId: Id,
  name: GroupName.narrow(
    (name, context) => /[\p{L}\p{N}]/u.test(name) || context.mustBe('a name with a letter or digit'),
  ),
});
export type GroupAliasInput = typeof GroupAliasInput.infer;

/** What a printed name can stand for: a group, or a listed school that becomes a group with this id when a row names it. */
export const MatchTarget = GroupSummary.merge({ schoolCode: 'string | null' });
export type MatchTarget = typeof MatchTarget.infer;

export const NameMatch = type({
  status: "'matched' | 'ambiguous' | 'unmatched'",
  /** Empty unless matched. A joint or combined band has several targets. */
  targets: MatchTarget.array(),
  /** Empty unless ambiguous. The best candidate comes first. */
  candidates: MatchTarget.array(),
});
export type NameMatch = typeof NameMatch.infer;

export const GroupSearchInput = type({
  'text?': SearchText,
  'prefecture?': Prefecture,
  'type?': GroupType,
  /** `open` keeps only the groups that have a visible recruitment article. */
  'recruitment?': "'open'",
  'cursor?': Cursor,
});
export type GroupSearchInput = typeof GroupSearchInput.infer;

export const groupsContract = {
  search: oc
    .route({ method: 'GET', path: '/public/groups' })
    .input(GroupSearchInput)
    .output(type({ items: GroupSummary.array(), nextCursor: 'string | null' })),
  get: oc
    .route({ method: 'GET', path: '/public/groups/{groupId}' })
    .input(type({ groupId: Id }))
    .output(Group),
  create: oc.route({ method: 'POST', path: '/editor/groups' }).input(GroupInput).output(Group),
  update: oc.route({ method: 'PUT', path: '/editor/groups/{groupId}' }).input(GroupUpdateInput).output(Group),
  merge: oc
    .route({ method: 'POST', path: '/editor/groups/{groupId}/merge' })
    .input(type({ groupId: Id, duplicateGroupId: Id }))
    .output(Group),
  listAliases: oc
    .route({ method: 'GET', path: '/editor/groups/{groupId}/aliases' })
    .input(type({ groupId: Id }))
    .output(type('string[]')),
  addAlias: oc
    .route({ method: 'POST', path: '/editor/groups/{groupId}/aliases' })
    .input(GroupAliasInput)
    .output(NoContent),
  removeAlias: oc
    .route({ method: 'DELETE', path: '/editor/groups/{groupId}/aliases' })
    .input(GroupAliasInput)
    .output(NoContent),
};
