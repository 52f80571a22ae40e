import { forEditor, forUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import {
  approveClaim,
  claimAsRepresentative,
  getClaimForReview,
  getClaimState,
  rejectClaim,
  submitClaim,
} from './claim-service';
import { listOrganizedConcerts } from './concert-queries';
import { getOwnConcert, saveOwnConcert, withdrawOwnConcert } from './concert-service';

export const organizersRoutes = {
  listConcerts: forUser.organizers.listConcerts.handler(({ context, input }) =>
    listOrganizedConcerts(context.database, context.user.id, input.cursor),
  ),
  getConcert: forUser.organizers.getConcert.handler(({ context, input }) => getOwnConcert(context, input.concertId)),
  saveConcert: forUnsuspendedUser.organizers.saveConcert.handler(({ context, input }) =>
    saveOwnConcert(context, input),
  ),
  withdrawConcert: forUser.organizers.withdrawConcert.handler(({ context, input }) =>
    withdrawOwnConcert(context, input.concertId),
  ),

  getClaimState: forUser.organizers.getClaimState.handler(({ context, input }) =>
    getClaimState(context, input.concertId),
  ),
  claimAsRepresentative: forUnsuspendedUser.organizers.claimAsRepresentative.handler(({ context, input }) =>
    claimAsRepresentative(context, input.concertId),
  ),
  submitClaim: forUnsuspendedUser.organizers.submitClaim.handler(({ context, input }) =>
    submitClaim(context, input.concertId, input.note),
  ),

  getClaim: forEditor.organizers.getClaim.handler(({ context, input }) =>
    getClaimForReview(context.database, input.claimId),
  ),
  approveClaim: forEditor.organizers.approveClaim.handler(({ context, input }) =>
    approveClaim(context.database, input.claimId),
  ),
  rejectClaim: forEditor.organizers.rejectClaim.handler(({ context, input }) =>
    rejectClaim(context.database, input.claimId, input.reason),
  ),
};
