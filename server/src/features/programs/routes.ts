export const programsRoutes = {};
