import { definePushJobs } from '../notifications/push-jobs';
import { concertPushTopic } from './concert-push';

export const concertPushJobs = definePushJobs(concertPushTopic);

export const concertsJobs = [concertPushJobs.fanOut, concertPushJobs.sendBatch];
