import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { HttpEnvironment } from './request-context';

/** Logs the route's name and never the URL, which can hold a ticket code or a search text. */
export const logRequests: MiddlewareHandler<HttpEnvironment> = async (http, next) => {
  const startTime = performance.now();
  await next();
  const route = http.var.procedureName ?? routePath(http);
  const durationMs = Math.round(performance.now() - startTime);
  http.var.context.logger.info({ method: http.req.method, route, status: http.res.status, durationMs }, 'request');
};
