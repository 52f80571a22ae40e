export const columnsRoutes = {};
