import { forEditor, forUser } from '../../http/access';
import { deletePendingApplication, listRepresentatives, listUserApplications } from './queries';
import { approveApplication, getApplication, rejectApplication, revokeApplication } from './review-service';
import { saveGroupProfile, submitApplication } from './service';

export const groupRepresentativesRoutes = {
  listOwnApplications: forUser.groupRepresentatives.listOwnApplications.handler(({ context }) =>
    listUserApplications(context.database, context.user.id),
  ),
  submitApplication: forUser.groupRepresentatives.submitApplication.handler(({ context, input }) =>
    submitApplication(context, input),
  ),
  withdrawApplication: forUser.groupRepresentatives.withdrawApplication.handler(({ context, input }) =>
    deletePendingApplication(context.database, context.user.id, input.applicationId),
  ),
  updateGroupProfile: forUser.groupRepresentatives.updateGroupProfile.handler(({ context, input }) =>
    saveGroupProfile(context, input),
  ),
  list: forEditor.groupRepresentatives.list.handler(({ context, input }) =>
    listRepresentatives(context.database, input),
  ),
  getApplication: forEditor.groupRepresentatives.getApplication.handler(({ context, input }) =>
    getApplication(context.database, input.applicationId),
  ),
  approve: forEditor.groupRepresentatives.approve.handler(({ context, input }) => approveApplication(context, input)),
  reject: forEditor.groupRepresentatives.reject.handler(({ context, input }) => rejectApplication(context, input)),
  revoke: forEditor.groupRepresentatives.revoke.handler(({ context, input }) => revokeApplication(context, input)),
};
