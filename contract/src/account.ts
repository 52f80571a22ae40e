import { oc } from '@orpc/contract';
import { Id, NoContent, Text, Timestamp } from './fields';
import { type } from './schema';

export const MAX_DISPLAY_NAME_LENGTH = 30;

/** In ascending order: each plan includes the ones before it. */
export const PLANS = ['free', 'partLeader', 'concertmaster'] as const;
export const Plan = type.enumerated(...PLANS);
export type Plan = typeof Plan.infer;

/** In ascending order. */
export const MEDALS = ['none', 'participation', 'bronze', 'silver', 'gold'] as const;
export const Medal = type.enumerated(...MEDALS);
export type Medal = typeof Medal.infer;

export const DisplayName = Text.to(`1 <= string <= ${MAX_DISPLAY_NAME_LENGTH}`);

export const Account = type({
  id: Id,
  /** Null for a guest. */
  email: 'string | null',
  displayName: 'string',
  isEditor: 'boolean',
  plan: Plan,
  planExpiresAt: Timestamp.or('null'),
  points: 'number',
  medal: Medal,
  notifyGroups: 'boolean',
  notifyOther: 'boolean',
  /** Null unless an editor has suspended the user from posting. */
  suspensionReason: 'string | null',
});
export type Account = typeof Account.infer;

export const ProfileInput = type({ displayName: DisplayName });
export type ProfileInput = typeof ProfileInput.infer;

/** What a user should know before deleting their account. */
const DeletionImpact = type({ organizedConcertCount: 'number' });
export type DeletionImpact = typeof DeletionImpact.infer;

export const accountContract = {
  get: oc.route({ method: 'GET', path: '/me' }).output(Account),
  updateProfile: oc.route({ method: 'PUT', path: '/me/profile' }).input(ProfileInput).output(Account),
  getDeletionImpact: oc.route({ method: 'GET', path: '/me/deletion-impact' }).output(DeletionImpact),
  remove: oc.route({ method: 'DELETE', path: '/me' }).output(NoContent),
};
