export const plansRoutes = {};
