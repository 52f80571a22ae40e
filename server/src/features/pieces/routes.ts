export const piecesRoutes = {};
