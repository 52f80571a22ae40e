import { createPageRoutes } from '../../web/page-routes';

export const accountPages = createPageRoutes();
