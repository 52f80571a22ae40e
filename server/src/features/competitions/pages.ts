import { createPageRoutes } from '../../web/page-routes';

export const competitionsPages = createPageRoutes();
