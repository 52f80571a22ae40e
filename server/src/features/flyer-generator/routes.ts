export const flyerGeneratorRoutes = {};
