import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { readEnvironment } from '@wind-band/server/environment';
import { startBackend } from './backend';
import { runExpo } from './expo-process';
import { getDatabaseName, getDatabaseUrl, getDevelopmentDatabaseUrl, prepareDatabase } from './local-database';
import { requireFreePorts, waitForPort } from './port-check';
import { getDevelopmentPorts, type DevelopmentPorts } from './ports';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sample-data/accounts';
import { seedEditorOnly, seedSampleData } from './sample-data/seed';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

interface Summary {
  ports: DevelopmentPorts;
  databaseName: string;
  emails: string[];
  isBrowserOnly: boolean;
}

function printSummary({ ports, databaseName, emails, isBrowserOnly }: Summary): void {
  const phoneAddress = isBrowserOnly
    ? 'not started (--browser-only)'
    : `http://${getLanAddress()}:${ports.phone} (enter it in the development build)`;
  const databaseUrl = new URL(getDatabaseUrl(databaseName));
  databaseUrl.password = '';
  console.log(`
  Browser preview  http://localhost:${ports.browser}
  Phone            ${phoneAddress}
  API              http://localhost:${ports.api}/api/v1/openapi.json
  Mail inbox       http://localhost:${ports.inbox}
  Sent pushes      http://localhost:${ports.standIns}/pushes
  Database         ${databaseUrl.href}
  Accounts         ${emails.join(', ')}
  Password         ${SAMPLE_PASSWORD}

  Press Ctrl-C to stop.
`);
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { empty: { type: 'boolean' }, 'browser-only': { type: 'boolean' } },
  });
  const isBrowserOnly = options['browser-only'] ?? false;
  const ports = getDevelopmentPorts(Number(readEnvironment().PORT ?? 3000));
  const databaseName = getDatabaseName(getDevelopmentDatabaseUrl()) + (options.empty ? '_empty' : '');

  await requireFreePorts([ports.api, ports.browser, ports.phone, ports.inbox, ports.standIns, ports.smtp]);
  await prepareDatabase(databaseName);
  const backend = await startBackend({ databaseName, ports, publicUrl: `http://${getLanAddress()}:${ports.api}` });
  await (options.empty ? seedEditorOnly(backend.context) : seedSampleData(backend.context));
  const accounts = options.empty ? [SAMPLE_ACCOUNTS.editor] : Object.values(SAMPLE_ACCOUNTS);

  const shutdown = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutdown.abort());
  const projects = isBrowserOnly ? (['browser'] as const) : (['browser', 'phone'] as const);
  const expoExit = Promise.all(projects.map((project) => runExpo(project, ports, shutdown.signal)));
  const expoStartup = Promise.all(projects.map((project) => waitForPort(ports[project], shutdown.signal)));
  await Promise.race([expoStartup, expoExit]);
  if (!shutdown.signal.aborted) {
    printSummary({ ports, databaseName, emails: accounts.map((account) => account.email), isBrowserOnly });
  }

  await expoExit;
  await backend.stop();
}

try {
  await main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  // execa stops the Expo processes when this one exits.
  process.exit(1);
}
