import { DAY_MS } from '@wind-band/contract/tokyo-time';
import { enqueueJob, type Job, type ScheduledJob } from '../../jobs/job';
import { deletePaymentEventsBefore, listExpiredBillingIds } from './queries';
import { syncSubscription } from './subscription-sync';

const PAYMENT_EVENT_RETENTION_MS = 30 * DAY_MS;

export const syncSubscriptionJob: Job<{ billingId: string }> = {
  name: 'sync_subscription',
  run: (context, { billingId }) => syncSubscription(context, billingId),
};

/** Recovers a renewal whose callback was lost. A plan that did end becomes `free` and is not checked again. */
export const syncExpiredSubscriptionsJob: ScheduledJob = {
  name: 'sync_expired_subscriptions',
  schedule: '40 * * * *',
  async run({ database, clock }) {
    for (const billingId of await listExpiredBillingIds(database, clock.getCurrentTime())) {
      await enqueueJob(database, syncSubscriptionJob, { billingId });
    }
  },
};

export const deleteOldPaymentEventsJob: ScheduledJob = {
  name: 'delete_old_payment_events',
  schedule: '45 18 * * *',
  run: ({ database, clock }) =>
    deletePaymentEventsBefore(database, new Date(clock.getCurrentTime().getTime() - PAYMENT_EVENT_RETENTION_MS)),
};

export const plansJobs = [syncSubscriptionJob, syncExpiredSubscriptionsJob, deleteOldPaymentEventsJob];
