import { createPageRoutes } from '../../web/page-routes';

export const groupPages = createPageRoutes();
