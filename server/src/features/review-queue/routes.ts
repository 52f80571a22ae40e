import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { forEditor } from '../../http/access';
import { listQueuedContributions } from './contribution-query';
import { getQueueCounts, listQueueItems } from './queries';

export const reviewQueueRoutes = {
  getCounts: forEditor.reviewQueue.getCounts.handler(({ context }) => getQueueCounts(context.database)),
  listContributions: forEditor.reviewQueue.listContributions.handler(({ context, input }) =>
    listQueuedContributions(context.database, getTokyoDate(context.clock.getCurrentTime()), input.cursor),
  ),
  listItems: forEditor.reviewQueue.listItems.handler(({ context, input }) => listQueueItems(context.database, input)),
};
