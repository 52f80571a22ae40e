import { createORPCClient } from '@orpc/client';
import { StandardOpenAPILink } from '@orpc/openapi-client/standard';
import { apiContract, type ApiCallContext, type ApiClient } from '@wind-band/contract/api';
import { API_PREFIX } from '@wind-band/contract/route';
import type { RequestSender } from './request-sender';

export function createApiClient(serverUrl: string, sendRequest: RequestSender): ApiClient {
  const link = new StandardOpenAPILink<ApiCallContext>(
    apiContract,
    {
      async call({ url, method, body }, { context }) {
        const content =
          body === undefined ? {} : { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
        const text = await sendRequest(url.pathname + url.search, { method, timeoutMs: context.timeoutMs, ...content });
        return {
          status: 200,
          headers: {},
          body: () => Promise.resolve<unknown>(text === '' ? undefined : JSON.parse(text)),
        };
      },
    },
    { url: serverUrl + API_PREFIX },
  );
  return createORPCClient(link);
}
