import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { apiContract, type ApiClient } from '@wind-band/contract/api';
import { API_PREFIX } from '@wind-band/contract/route';

export function createTestClient(serverUrl: string, token?: string): ApiClient {
  const headers = token === undefined ? {} : { authorization: `Bearer ${token}` };
  return createORPCClient(new OpenAPILink(apiContract, { url: serverUrl + API_PREFIX, headers }));
}
