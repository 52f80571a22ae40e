export const ticketsRoutes = {};
