export const reviewQueueRoutes = {};
