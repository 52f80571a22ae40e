import { createPageRoutes } from '../../web/page-routes';

export const ticketsPages = createPageRoutes();
