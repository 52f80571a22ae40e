export const supportMessagesRoutes = {};
