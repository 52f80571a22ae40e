import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createProductionDependencies } from './adapters/production-dependencies';
import type { ServerConfig } from './context';
import { describeCommandError } from './database/connection-errors';
import { migrateDatabaseAt } from './database/migrate';
import { readEnvironment } from './environment';
import { prepareMediaDirectory } from './features/media/files';
import { warmUpSheetPreview } from './features/result-import/warm-up';
import { DEFAULT_RESPONSE_CACHE_TTL_MS } from './http/response-cache';
import { createLogger } from './logger';
import { parseProductionSettings, type ProductionSettings } from './production-settings';
import { startServer } from './start-server';

function toServerConfig(settings: ProductionSettings): ServerConfig {
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    authSecret: settings.AUTH_SECRET,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    responseCacheTtlMs: settings.RESPONSE_CACHE === 'on' ? DEFAULT_RESPONSE_CACHE_TTL_MS : 0,
    getRendererArguments: (name) => [fileURLToPath(new URL(`renderers/${name}.js`, import.meta.url))],
    operator: {
      name: settings.OPERATOR_NAME,
      representative: settings.OPERATOR_REPRESENTATIVE,
      address: settings.OPERATOR_ADDRESS,
      phone: settings.OPERATOR_PHONE,
      email: settings.OPERATOR_EMAIL,
    },
  };
}

async function main(): Promise<void> {
  const settings = parseProductionSettings(readEnvironment());
  const logger = createLogger(settings.LOG_LEVEL);

  // graphile-worker reports a dropped database connection as an unhandled rejection, then reconnects.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'unhandled rejection'));

  await prepareMediaDirectory(settings.MEDIA_DIRECTORY);
  const migrationNames = await migrateDatabaseAt(settings.DATABASE_URL, logger);
  warmUpSheetPreview();
  const server = await startServer(toServerConfig(settings), createProductionDependencies(settings, logger));
  logger.info({ port: server.port, migrationNames }, 'server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('server stopping');
  await server.stop();
  logger.info({ peakRssMb: Math.round(process.resourceUsage().maxRSS / 1024) }, 'server stopped');
}

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(describeCommandError(error, process.env.DATABASE_URL ?? ''));
  process.exit(1);
}
