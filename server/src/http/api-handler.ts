import { OpenAPIHandler } from '@orpc/openapi/fetch';
import { API_PREFIX } from '@wind-band/contract/route';
import type { RequestContext } from '../context';
import { resolveMergedGroupIds } from '../features/groups/merged-ids';
import { ApiError } from './api-error';
import { apiRouter } from './api-router';
import { toApiError } from './error-mapping';

interface ApiContext extends RequestContext {
  onMatch?: (procedureName: string) => void;
}

const apiHandler = new OpenAPIHandler<ApiContext>(apiRouter, {
  clientInterceptors: [
    async (call) => {
      call.context.onMatch?.(call.path.join('.'));
      try {
        return await call.next({ ...call, input: await resolveMergedGroupIds(call.context.database, call.input) });
      } catch (error) {
        throw toApiError(error, call.context.logger);
      }
    },
  ],
  // oRPC reports a body or URL that it cannot decode as BAD_REQUEST, before clientInterceptors run.
  customErrorResponseBodyEncoder: (error) =>
    error.code === 'BAD_REQUEST' ? new ApiError('INVALID_INPUT', error.message).toJSON() : error.toJSON(),
});

export function createErrorResponse(error: ApiError): Response {
  return Response.json(error.toJSON(), { status: error.status });
}

export function createNotFoundResponse(): Response {
  return createErrorResponse(new ApiError('NOT_FOUND', 'no route matches the method and path'));
}

/** Answers a request for a route of the contract. */
export async function handleApiRequest(request: Request, context: ApiContext): Promise<Response> {
  const { response } = await apiHandler.handle(request, { prefix: API_PREFIX, context });
  if (response === undefined) return createNotFoundResponse();

  response.headers.set('cache-control', 'no-store');
  return response;
}
