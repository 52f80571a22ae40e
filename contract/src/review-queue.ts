import { oc } from '@orpc/contract';
import { CompetitionContributionKind } from './contributions';
import { Cursor, Id, Timestamp } from './fields';
import { type } from './schema';

export const QUEUE_NAMES = ['contributions', 'concerts', 'applications', 'reports', 'claims'] as const;
export const QueueName = type.enumerated(...QUEUE_NAMES);
export type QueueName = typeof QueueName.infer;

export const QueueCounts = type({
  contributions: 'number',
  concerts: 'number',
  applications: 'number',
  reports: 'number',
  claims: 'number',
});
export type QueueCounts = typeof QueueCounts.infer;

/** Something that waits for an editor. `id` is that of the concert, application, report or claim. */
export const QueueItem = type({ id: Id, title: 'string', submitterName: 'string | null', createdAt: Timestamp });
export type QueueItem = typeof QueueItem.infer;

export const QueuedContribution = QueueItem.merge({
  kind: CompetitionContributionKind,
  /** Null for a competition that is not listed. */
  competitionId: Id.or('null'),
  /** True if the competition is held, or was published, today, and is not withdrawn. */
  isToday: 'boolean',
  editCount: 'number',
  hasPhoto: 'boolean',
});
export type QueuedContribution = typeof QueuedContribution.infer;

export const QueueListInput = type({ queue: QueueName.exclude("'contributions'"), 'cursor?': Cursor });
export type QueueListInput = typeof QueueListInput.infer;

export const reviewQueueContract = {
  getCounts: oc.route({ method: 'GET', path: '/editor/review-queue/counts' }).output(QueueCounts),
  listContributions: oc
    .route({ method: 'GET', path: '/editor/review-queue/contributions' })
    .input(type({ 'cursor?': Cursor }))
    .output(type({ items: QueuedContribution.array(), nextCursor: 'string | null' })),
  listItems: oc
    .route({ method: 'GET', path: '/editor/review-queue/items' })
    .input(QueueListInput)
    .output(type({ items: QueueItem.array(), nextCursor: 'string | null' })),
};
