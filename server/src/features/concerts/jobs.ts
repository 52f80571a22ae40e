import { definePushJobs } from '../notifications/push-jobs';
import { concertPushTopic } from './concert-push';
import { ticketDeletionPushTopic, ticketHolderPushTopic } from './ticket-holder-push';

export const concertPushJobs = definePushJobs(concertPushTopic);
export const ticketHolderPushJobs = definePushJobs(ticketHolderPushTopic);
export const ticketDeletionPushJobs = definePushJobs(ticketDeletionPushTopic);

export const concertsJobs = [
  concertPushJobs.fanOut,
  concertPushJobs.sendBatch,
  ticketHolderPushJobs.fanOut,
  ticketHolderPushJobs.sendBatch,
  ticketDeletionPushJobs.sendBatch,
];
