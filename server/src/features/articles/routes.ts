export const articlesRoutes = {};
