import { oc } from '@orpc/contract';
import { Concert, ConcertInput, ConcertReference } from './concerts';
import { Cursor, Id, NoContent, Text, Timestamp } from './fields';
import { RejectionReason } from './review';
import { API_PREFIX } from './route';
import { type } from './schema';

export const MAX_CLAIM_NOTE_LENGTH = 1000;
export const MAX_DAILY_CLAIM_COUNT = 20;
export const MAX_DAILY_CONCERT_SAVE_COUNT = 100;

export const ORGANIZERS_ERRORS = {
  CONCERT_HAS_ORGANIZER: 409,
  CLAIM_ALREADY_REVIEWED: 409,
  GROUP_CHANGE_FORBIDDEN: 403,
  EDIT_CONFLICT: 409,
} as const;

export const OrganizedConcert = Concert.merge({ rejectionReason: 'string | null' });
export type OrganizedConcert = typeof OrganizedConcert.infer;

/**
 * The caller's relation to a concert. `representative`: a claim succeeds at once. `reviewRequired`: a claim goes to an
 * editor. `taken`: likewise, and its approval replaces the current organizer. `pending`: a claim awaits its review.
 */
export const ClaimState = type({
  status: "'organizer' | 'taken' | 'representative' | 'reviewRequired' | 'pending'",
  /** Why an editor rejected the caller's last claim. */
  rejectionReason: 'string | null',
});
export type ClaimState = typeof ClaimState.infer;

export const ClaimNote = type({ note: Text.to(`1 <= string <= ${MAX_CLAIM_NOTE_LENGTH}`) });

export const OrganizerContact = type({ displayName: 'string', email: 'string | null' });
export type OrganizerContact = typeof OrganizerContact.infer;

export const Claim = type({
  id: Id,
  concert: Concert,
  /** The user whom an approval replaces. */
  currentOrganizer: OrganizerContact.or('null'),
  claimantName: 'string',
  claimantEmail: 'string | null',
  note: 'string',
  status: "'pending' | 'approved' | 'rejected'",
  createdAt: Timestamp,
});
export type Claim = typeof Claim.infer;

/** Returns the path from which a concert's organizer downloads one of its files. */
export function getOrganizerFilePath(
  concertId: string,
  fileName: 'poster.pdf' | 'tickets.pdf' | 'survey/answers.csv',
): string {
  return `${API_PREFIX}/organizer/concerts/${concertId}/${fileName}`;
}

const ClaimKey = type({ claimId: Id });

export const organizersContract = {
  listConcerts: oc
    .route({ method: 'GET', path: '/organizer/concerts' })
    .input(type({ 'cursor?': Cursor }))
    .output(type({ items: Concert.array(), nextCursor: 'string | null' })),
  getConcert: oc
    .route({ method: 'GET', path: '/organizer/concerts/{concertId}' })
    .input(ConcertReference)
    .output(OrganizedConcert),
  saveConcert: oc
    .route({ method: 'PUT', path: '/organizer/concerts/{concertId}' })
    .input(ConcertInput)
    .output(OrganizedConcert),
  withdrawConcert: oc
    .route({ method: 'POST', path: '/organizer/concerts/{concertId}/withdrawal' })
    .input(ConcertReference)
    .output(NoContent),

  getClaimState: oc
    .route({ method: 'GET', path: '/me/concert-claims/{concertId}' })
    .input(ConcertReference)
    .output(ClaimState),
  claimAsRepresentative: oc
    .route({ method: 'POST', path: '/me/concert-claims/{concertId}/as-representative' })
    .input(ConcertReference)
    .output(NoContent),
  submitClaim: oc
    .route({ method: 'PUT', path: '/me/concert-claims/{concertId}' })
    .input(ConcertReference.merge(ClaimNote))
    .output(NoContent),

  getClaim: oc.route({ method: 'GET', path: '/editor/concert-claims/{claimId}' }).input(ClaimKey).output(Claim),
  approveClaim: oc
    .route({ method: 'POST', path: '/editor/concert-claims/{claimId}/approval' })
    .input(ClaimKey)
    .output(NoContent),
  rejectClaim: oc
    .route({ method: 'POST', path: '/editor/concert-claims/{claimId}/rejection' })
    .input(ClaimKey.merge({ reason: RejectionReason }))
    .output(NoContent),
};
