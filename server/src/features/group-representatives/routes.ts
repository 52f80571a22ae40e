import { forEditor, forUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { getGroupProfile, saveGroupProfile } from './profile-service';
import { deletePendingApplication, listRepresentatives, listUserApplications } from './queries';
import { approveApplication, getApplication, rejectApplication, revokeApplication } from './review-service';
import { submitApplication } from './service';

export const groupRepresentativesRoutes = {
  listOwnApplications: forUser.groupRepresentatives.listOwnApplications.handler(({ context }) =>
    listUserApplications(context.database, context.user.id),
  ),
  submitApplication: forUnsuspendedUser.groupRepresentatives.submitApplication.handler(({ context, input }) =>
    submitApplication(context, input),
  ),
  withdrawApplication: forUser.groupRepresentatives.withdrawApplication.handler(({ context, input }) =>
    deletePendingApplication(context.database, context.user.id, input.applicationId),
  ),
  getGroupProfile: forUser.groupRepresentatives.getGroupProfile.handler(({ context, input }) =>
    getGroupProfile(context, input.groupId),
  ),
  updateGroupProfile: forUnsuspendedUser.groupRepresentatives.updateGroupProfile.handler(({ context, input }) =>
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
