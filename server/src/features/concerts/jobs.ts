import { definePushJobs } from '../notifications/push-jobs';
import { concertPushTopic } from './concert-push';
import { ticketHolderPushTopic } from './ticket-holder-push';

export const concertPushJobs = definePushJobs(concertPushTopic);
export const ticketHolderPushJobs = definePushJobs(ticketHolderPushTopic);

export const concertsJobs = [
  concertPushJobs.fanOut,
  concertPushJobs.sendBatch,
  ticketHolderPushJobs.fanOut,
  ticketHolderPushJobs.sendBatch,
];
