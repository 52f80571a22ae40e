import { forEditor, forUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { acceptContribution } from './acceptance';
import { listUserContributions } from './list-query';
import { getContributionReview, rejectContribution } from './review';
import { submitContribution } from './submission';

export const contributionsRoutes = {
  list: forUser.contributions.list.handler(({ context, input }) =>
    listUserContributions(context.database, context.user.id, input.cursor),
  ),
  submit: forUnsuspendedUser.contributions.submit.handler(({ context, input }) => submitContribution(context, input)),
  getReview: forEditor.contributions.getReview.handler(({ context, input }) => getContributionReview(context, input)),
  accept: forEditor.contributions.accept.handler(({ context, input }) => acceptContribution(context, input)),
  reject: forEditor.contributions.reject.handler(({ context, input }) => rejectContribution(context, input)),
};
