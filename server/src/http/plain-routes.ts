import type { Hono } from 'hono';
import { accountPages } from '../features/account/pages';
import { competitionsPages } from '../features/competitions/pages';
import { concertsPlainRoutes } from '../features/concerts/plain-routes';
import { flyerGeneratorPlainRoutes } from '../features/flyer-generator/plain-routes';
import { groupPages } from '../features/group-page/pages';
import { legalPages } from '../features/legal/pages';
import { mediaPlainRoutes } from '../features/media/plain-routes';
import { organizersPlainRoutes } from '../features/organizers/plain-routes';
import { plansPlainRoutes } from '../features/plans/plain-routes';
import { programsPages } from '../features/programs/pages';
import { resultImportPlainRoutes } from '../features/result-import/plain-routes';
import { surveysPages } from '../features/surveys/pages';
import { surveysPlainRoutes } from '../features/surveys/plain-routes';
import { ticketsPages } from '../features/tickets/pages';
import { ticketsPlainRoutes } from '../features/tickets/plain-routes';
import { healthRoutes } from './health-routes';
import type { HttpEnvironment } from './request-context';

/** Routes outside the JSON contract: health checks, uploads, downloads, callbacks and web pages. */
export const PLAIN_ROUTES: Hono<HttpEnvironment>[] = [
  healthRoutes,
  surveysPages,
  ticketsPages,
  programsPages,
  groupPages,
  competitionsPages,
  legalPages,
  accountPages,
  organizersPlainRoutes,
  flyerGeneratorPlainRoutes,
  surveysPlainRoutes,
  ticketsPlainRoutes,
  plansPlainRoutes,
  concertsPlainRoutes,
  mediaPlainRoutes,
  resultImportPlainRoutes,
];
