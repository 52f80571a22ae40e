import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';

// Longer than a load balancer's usual 60 s, which would otherwise reuse a connection as the server closes it.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits up to SHUTDOWN_TIMEOUT_MS for requests in progress. */
  stop(): Promise<void>;
}

export function toRequestListener(app: { fetch: Parameters<typeof getRequestListener>[0] }): RequestListener {
  const handleRequest = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  return (request, response) => void handleRequest(request, response);
}

export async function startHttpServer(
  requestListener: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestListener);
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(timeout);
    },
  };
}
