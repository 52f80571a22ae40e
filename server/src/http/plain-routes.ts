import type { Hono } from 'hono';
import { healthRoutes } from './health-routes';
import type { HttpEnvironment } from './request-context';

/** Routes outside the JSON contract: health checks, uploads, downloads, callbacks and web pages. */
export const PLAIN_ROUTES: Hono<HttpEnvironment>[] = [healthRoutes];
