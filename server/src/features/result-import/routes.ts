export const resultImportRoutes = {};
