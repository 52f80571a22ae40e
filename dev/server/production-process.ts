import { spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { type } from '@wind-band/contract/schema';
import { SAMPLE_OPERATOR } from './sample-data/operator';

export interface ProductionProcess {
  url: string;
  /** Sends `signal` and waits for the exit. `peakRssMb` is reported only after a graceful shutdown. */
  stop(signal?: NodeJS.Signals): Promise<{ exitCode: number | null; peakRssMb: number | undefined }>;
}

const LogEntry = type({ 'port?': 'number', 'peakRssMb?': 'number' });

// An empty value counts as unset and keeps a developer's .env from connecting the process to a real service.
const BASE_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://windband.example',
  LOG_LEVEL: 'info',
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'no-reply@windband.example',
  OPERATOR_NAME: SAMPLE_OPERATOR.name,
  OPERATOR_REPRESENTATIVE: SAMPLE_OPERATOR.representative,
  OPERATOR_ADDRESS: SAMPLE_OPERATOR.address,
  OPERATOR_PHONE: SAMPLE_OPERATOR.phone,
  OPERATOR_EMAIL: SAMPLE_OPERATOR.email,
  APNS_TEAM_ID: '',
  APNS_KEY_ID: '',
  APNS_PRIVATE_KEY: '',
  FCM_SERVICE_ACCOUNT: '',
  REVENUECAT_API_KEY: '',
  REVENUECAT_WEBHOOK_AUTHORIZATION: '',
  IMAGE_API_KEY: '',
};

/** Returns the variables that point the real APNs gateway at a loopback service. */
export function buildApnsEnvironment(origin: string): Record<string, string> {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return { APNS_ORIGIN: origin, APNS_TEAM_ID: 'TEAM', APNS_KEY_ID: 'KEY', APNS_PRIVATE_KEY: pem };
}

/** Runs a server in a child process, for fault tests and the benchmark. It must log a JSON line with its `port`. */
export async function startProductionProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
): Promise<ProductionProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...BASE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closing = once(child, 'close');
  let peakRssMb: number | undefined;

  const port = await new Promise<number>((resolve, reject) => {
    child.on('exit', (exitCode) => reject(new Error(`the server exited with exitCode=${exitCode} before it started`)));
    createInterface(child.stdout).on('line', (line) => {
      const logEntry = LogEntry.assert(JSON.parse(line));
      if (logEntry.port !== undefined) resolve(logEntry.port);
      peakRssMb ??= logEntry.peakRssMb;
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closing;
      return { exitCode: child.exitCode, peakRssMb };
    },
  };
}
