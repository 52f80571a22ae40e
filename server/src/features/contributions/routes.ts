export const contributionsRoutes = {};
