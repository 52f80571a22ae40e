import { forUser } from '../../http/access';
import { getSubscription } from './queries';
import { refreshSubscription, startCancellation, startPurchase, startRestore } from './service';

export const plansRoutes = {
  getSubscription: forUser.plans.getSubscription.handler(({ context }) =>
    getSubscription(context.database, context.user.id),
  ),
  startPurchase: forUser.plans.startPurchase.handler(({ context, input }) => startPurchase(context, input.plan)),
  startRestore: forUser.plans.startRestore.handler(({ context }) => startRestore(context)),
  startCancellation: forUser.plans.startCancellation.handler(({ context }) => startCancellation(context)),
  refreshSubscription: forUser.plans.refreshSubscription.handler(({ context }) => refreshSubscription(context)),
};
