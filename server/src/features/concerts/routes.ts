export const concertsRoutes = {};
