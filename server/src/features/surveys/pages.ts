import { createPageRoutes } from '../../web/page-routes';

export const surveysPages = createPageRoutes();
