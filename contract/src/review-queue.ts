export const REVIEW_QUEUE_ERRORS = {} as const;

export const reviewQueueContract = {};
