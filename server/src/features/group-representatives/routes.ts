export const groupRepresentativesRoutes = {};
