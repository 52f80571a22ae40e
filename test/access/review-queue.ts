import { EDITOR, type AccessTable } from './roles';

export const reviewQueueAccess: AccessTable = {
  'GET /api/v1/editor/review-queue/counts': EDITOR,
  'GET /api/v1/editor/review-queue/contributions': EDITOR,
  'GET /api/v1/editor/review-queue/items': EDITOR,
};
