import { createPageRoutes } from '../../web/page-routes';

export const programsPages = createPageRoutes();
