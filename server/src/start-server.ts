import type { ServerConfig, ServerContext, ServerDependencies } from './context';
import { connectDatabase, type DatabaseConnection } from './database/connection';
import { createRequestListener } from './http/http-app';
import { startHttpServer } from './http/http-server';
import { createRateLimiter } from './http/rate-limiter';
import { JOB_TIMEOUT_MS } from './jobs/job';
import { startWorker } from './jobs/worker';

// Below the app's request timeout of 15 s, so that the app receives the 503.
const REQUEST_STATEMENT_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

export async function startServer(config: ServerConfig, dependencies: ServerDependencies): Promise<RunningServer> {
  function createContext({ database, pool }: DatabaseConnection): ServerContext {
    return { ...dependencies, config, database, rateLimiter: createRateLimiter(pool, config.authSecret) };
  }

  // Separate pools keep a push fan-out from taking the connections that requests need.
  const requestConnection = connectDatabase(
    config.databaseUrl,
    dependencies.logger.child({ component: 'http' }),
    REQUEST_STATEMENT_TIMEOUT_MS,
  );
  const workerConnection = connectDatabase(
    config.databaseUrl,
    dependencies.logger.child({ component: 'worker' }),
    JOB_TIMEOUT_MS,
  );
  const context = createContext(requestConnection);

  const worker = await startWorker(createContext(workerConnection), workerConnection.pool);
  const httpServer = await startHttpServer(createRequestListener(context), config);

  return {
    port: httpServer.port,
    context,
    async stop() {
      await httpServer.stop();
      await worker.stop();
      await Promise.all([requestConnection.pool.end(), workerConnection.pool.end()]);
    },
  };
}
