import { definePushJobs } from '../notifications/push-jobs';
import { resultPushTopic } from './result-push';

export const resultPushJobs = definePushJobs(resultPushTopic);

export const competitionsJobs = [resultPushJobs.fanOut, resultPushJobs.sendBatch];
