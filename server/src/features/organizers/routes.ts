export const organizersRoutes = {};
