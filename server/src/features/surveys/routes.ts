export const surveysRoutes = {};
