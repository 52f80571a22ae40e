import path from 'node:path';
import { createSmtpMailer } from '@wind-band/server/adapters/smtp-mailer';
import { systemClock } from '@wind-band/server/adapters/system-clock';
import { DEFAULT_RESPONSE_CACHE_TTL_MS } from '@wind-band/server/http/response-cache';
import { createLogger } from '@wind-band/server/logger';
import { startServer, type RunningServer } from '@wind-band/server/start-server';
import { MailDev } from 'maildev';
import { createFakeImageGenerator } from './fake-image-generator';
import { createFakePaymentProvider } from './fake-payment-provider';
import { createFakePushSender } from './fake-push-sender';
import { getDatabaseUrl } from './local-database';
import type { DevelopmentPorts } from './ports';
import { SAMPLE_OPERATOR } from './sample-data/operator';
import { startStandInServer } from './stand-in-server';

interface BackendOptions {
  databaseName: string;
  publicUrl: string;
  ports: DevelopmentPorts;
}

/** Starts the real server with stand-ins for the hosted services, and the local mail inbox. */
export async function startBackend({ databaseName, publicUrl, ports }: BackendOptions): Promise<RunningServer> {
  const inbox = new MailDev({ ip: '127.0.0.1', webIp: '127.0.0.1', smtp: ports.smtp, web: ports.inbox, silent: true });
  await inbox.start();

  const dependencies = {
    clock: systemClock,
    imageGenerator: createFakeImageGenerator(),
    paymentProvider: createFakePaymentProvider({
      clock: systemClock,
      getServerUrl: () => `http://127.0.0.1:${ports.api}`,
    }),
    logger: createLogger('warn'),
    mailer: createSmtpMailer({ url: `smtp://127.0.0.1:${ports.smtp}?ignoreTLS=true`, from: 'no-reply@example.com' }),
    pushSender: createFakePushSender(({ title, body, devices }) =>
      console.log(`[push to ${devices.length} devices] ${title} | ${body.replaceAll('\n', ' | ')}`),
    ),
  };
  const config = {
    databaseUrl: getDatabaseUrl(databaseName),
    host: '0.0.0.0',
    port: ports.api,
    publicUrl,
    authSecret: 'development-only-secret',
    mediaDirectory: path.resolve('.data', databaseName),
    trustedProxyCount: 0,
    getRendererArguments: (name: string) => ['--import', 'tsx', `server/src/renderers/${name}.ts`],
    operator: SAMPLE_OPERATOR,
    responseCacheTtlMs: DEFAULT_RESPONSE_CACHE_TTL_MS,
  };
  const server = await startServer(config, dependencies);
  const standInServer = await startStandInServer(ports, dependencies);

  return {
    ...server,
    async stop() {
      await standInServer.stop();
      await server.stop();
      await inbox.stop();
    },
  };
}
