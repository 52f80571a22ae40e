import { definePushJobs } from '../notifications/push-jobs';
import { columnPushTopic } from './column-push';

export const columnPushJobs = definePushJobs(columnPushTopic);

export const columnsJobs = [columnPushJobs.fanOut, columnPushJobs.sendBatch];
