import { API_PREFIX, MAX_JSON_BODY_BYTES, PUBLIC_PATH_PREFIX } from '@wind-band/contract/route';
import { Hono } from 'hono';
import type { RequestContext, ServerContext } from '../context';
import { ApiError } from './api-error';
import { createErrorResponse, handleApiRequest } from './api-handler';
import { limitBodySize } from './body-limit';
import { toApiError } from './error-mapping';
import { generateOpenApiDocument } from './openapi-document';
import { PLAIN_ROUTES } from './plain-routes';
import { provideRequestContext, type HttpEnvironment } from './request-context';
import { logRequests } from './request-log';
import { cacheResponses } from './response-cache';

const OPENAPI_DOCUMENT_TTL_MS = 60 * 60 * 1000;

export function createHttpApp(context: ServerContext): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();

  // Public routes never see the caller, so nothing personal can enter the cache.
  const anonymousContext: RequestContext = { ...context, token: null, clientAddress: '' };
  app.get(
    `${API_PREFIX}${PUBLIC_PATH_PREFIX}*`,
    cacheResponses(context.config.responseCacheTtlMs, (request) => handleApiRequest(request, anonymousContext)),
  );
  app.get(
    `${API_PREFIX}/openapi.json`,
    cacheResponses(OPENAPI_DOCUMENT_TTL_MS, async () => Response.json(await generateOpenApiDocument())),
  );

  app.use(provideRequestContext(context), logRequests);
  for (const routes of PLAIN_ROUTES) app.route('/', routes);
  app.all(`${API_PREFIX}/*`, limitBodySize(MAX_JSON_BODY_BYTES), (http) =>
    handleApiRequest(http.req.raw, { ...http.var.context, onMatch: (name) => http.set('procedureName', name) }),
  );

  app.notFound(() => createErrorResponse(new ApiError('NOT_FOUND', 'no route matches the method and path')));
  app.onError((error) => createErrorResponse(toApiError(error, context.logger)));
  return app;
}
