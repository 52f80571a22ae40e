import { oc } from '@orpc/contract';
import { Cursor, Id, NoContent, NullableText, Revision, Text, Timestamp } from './fields';
import { Group, GroupInput, GroupSummary, SearchText } from './groups';
import { Image } from './media';
import { RejectionReason } from './review';
import { type } from './schema';

export const MAX_APPLICATION_COUNT = 20;
export const MAX_ROLE_TITLE_LENGTH = 50;
export const MAX_APPLICATION_NOTE_LENGTH = 500;
export const MAX_GROUP_INTRO_LENGTH = 1000;

export const GROUP_REPRESENTATIVES_ERRORS = {
  DUPLICATE_APPLICATION: 409,
  APPLICATION_LIMIT_EXCEEDED: 409,
  PROFILE_NOT_ALLOWED: 400,
} as const;

export const ApplicationStatus = type("'pending' | 'approved' | 'rejected' | 'revoked'");
export type ApplicationStatus = typeof ApplicationStatus.infer;

export const Application = type({
  id: Id,
  /** Null for an unlisted band, until approval creates it. */
  groupId: 'string | null',
  group: GroupSummary.omit('id'),
  roleTitle: 'string',
  status: ApplicationStatus,
  /** The editor's reason for a rejection or revocation. */
  reason: 'string | null',
  createdAt: Timestamp,
});
export type Application = typeof Application.infer;

export const ApplicationDetail = Application.merge({
  applicant: { displayName: 'string', email: 'string | null' },
  note: 'string',
  proof: Image.or('null'),
});
export type ApplicationDetail = typeof ApplicationDetail.infer;

/** Names either a listed group in `groupId` or an unlisted band in `newGroup`. */
export const ApplicationInput = type({
  /** Chosen by the client, so that a retried request cannot create a second application. */
  applicationId: Id,
  groupId: Id.or('null'),
  newGroup: GroupInput.or('null'),
  roleTitle: Text.to(`1 <= string <= ${MAX_ROLE_TITLE_LENGTH}`),
  note: Text.to(`1 <= string <= ${MAX_APPLICATION_NOTE_LENGTH}`),
  proofId: Id,
});
export type ApplicationInput = typeof ApplicationInput.infer;

const ApplicationReference = type({ applicationId: Id });

export const ApprovalInput = ApplicationReference.merge({
  /** Assigns an application for an unlisted band to a listed group, instead of creating the band. */
  'groupId?': Id,
  /** The `createdAt` that the editor saw. It differs if the applicant has replaced the application since. */
  'expectedCreatedAt?': 'string <= 40',
});
export type ApprovalInput = typeof ApprovalInput.infer;

export const DecisionInput = ApplicationReference.merge({
  reason: RejectionReason,
});
export type DecisionInput = typeof DecisionInput.infer;

/** `text` is a part of the group's name or reading. */
export const RepresentativeListInput = type({ 'text?': SearchText, 'cursor?': Cursor });
export type RepresentativeListInput = typeof RepresentativeListInput.infer;

const GroupProfile = Group.pick('id', 'name', 'kana', 'intro').merge({ revision: 'number' });
export type GroupProfile = typeof GroupProfile.infer;

export const GroupProfileInput = GroupInput.pick('kana').merge({
  groupId: Id,
  /** The revision that the form was opened with. A save without it replaces any revision. */
  'expectedRevision?': Revision,
  intro: NullableText.to(`string <= ${MAX_GROUP_INTRO_LENGTH} | null`),
});
export type GroupProfileInput = typeof GroupProfileInput.infer;

export const groupRepresentativesContract = {
  listOwnApplications: oc.route({ method: 'GET', path: '/me/applications' }).output(Application.array()),
  submitApplication: oc
    .route({ method: 'PUT', path: '/me/applications/{applicationId}' })
    .input(ApplicationInput)
    .output(NoContent),
  withdrawApplication: oc
    .route({ method: 'DELETE', path: '/me/applications/{applicationId}' })
    .input(ApplicationReference)
    .output(NoContent),
  getGroupProfile: oc
    .route({ method: 'GET', path: '/me/groups/{groupId}/profile' })
    .input(type({ groupId: Id }))
    .output(GroupProfile),
  updateGroupProfile: oc
    .route({ method: 'PUT', path: '/me/groups/{groupId}/profile' })
    .input(GroupProfileInput)
    .output(NoContent),
  list: oc
    .route({ method: 'GET', path: '/editor/representatives' })
    .input(RepresentativeListInput)
    .output(type({ items: ApplicationDetail.array(), nextCursor: 'string | null' })),
  getApplication: oc
    .route({ method: 'GET', path: '/editor/applications/{applicationId}' })
    .input(ApplicationReference)
    .output(ApplicationDetail),
  approve: oc
    .route({ method: 'POST', path: '/editor/applications/{applicationId}/approval' })
    .input(ApprovalInput)
    .output(NoContent),
  reject: oc
    .route({ method: 'POST', path: '/editor/applications/{applicationId}/rejection' })
    .input(DecisionInput)
    .output(NoContent),
  revoke: oc
    .route({ method: 'POST', path: '/editor/applications/{applicationId}/revocation' })
    .input(DecisionInput)
    .output(NoContent),
};
