import { createPageRoutes } from '../../web/page-routes';

export const legalPages = createPageRoutes();
