import type { RequestListener } from 'node:http';
import { API_PREFIX, MAX_JSON_BODY_BYTES, PUBLIC_PATH_PREFIX } from '@wind-band/contract/route';
import { Hono } from 'hono';
import type { ServerContext } from '../context';
import { createErrorResponse, createNotFoundResponse, handleApiRequest } from './api-handler';
import { limitBodySize } from './body-limit';
import { toApiError } from './error-mapping';
import { toRequestListener } from './http-server';
import { generateOpenApiDocument } from './openapi-document';
import { PLAIN_ROUTES } from './plain-routes';
import { provideRequestContext, type HttpEnvironment } from './request-context';
import { logRequests } from './request-log';
import { cacheResponses } from './response-cache';

const PUBLIC_API_PREFIX = API_PREFIX + PUBLIC_PATH_PREFIX;

function createHttpApp(context: ServerContext): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();
  let openApiDocument: Promise<object> | undefined;

  app.use(provideRequestContext(context), logRequests);
  app.get(`${API_PREFIX}/openapi.json`, async () =>
    Response.json(await (openApiDocument ??= generateOpenApiDocument())),
  );
  for (const routes of PLAIN_ROUTES) app.route('/', routes);
  app.all(`${API_PREFIX}/*`, limitBodySize(MAX_JSON_BODY_BYTES), (http) =>
    handleApiRequest(http.req.raw, { ...http.var.context, onMatch: (name) => http.set('procedureName', name) }),
  );

  app.notFound(createNotFoundResponse);
  app.onError((error) => createErrorResponse(toApiError(error, context.logger)));
  return app;
}

/** The route sees nothing of the caller but the URL, so nothing personal can enter the cache. */
async function loadPublicResponse(context: ServerContext, pathAndQuery: string): Promise<Response> {
  try {
    const url = new URL(pathAndQuery, context.config.publicUrl);
    // Dot segments can lead out of the public prefix.
    if (!url.pathname.startsWith(PUBLIC_API_PREFIX)) return createNotFoundResponse();
    return await handleApiRequest(new Request(url), { ...context, token: null, clientAddress: '' });
  } catch (error) {
    return createErrorResponse(toApiError(error, context.logger));
  }
}

/** Public reads bypass Hono, whose Request and Response objects would more than halve the rate of cached responses. */
export function createRequestListener(context: ServerContext): RequestListener {
  const handlePublicRead = cacheResponses(context.config.responseCacheTtlMs, (url) => loadPublicResponse(context, url));
  const handleOtherRequest = toRequestListener(createHttpApp(context));

  return (request, response) => {
    const isPublicRead =
      (request.method === 'GET' || request.method === 'HEAD') && request.url?.startsWith(PUBLIC_API_PREFIX);
    return isPublicRead ? handlePublicRead(request, response) : handleOtherRequest(request, response);
  };
}
