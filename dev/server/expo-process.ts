import { execa } from 'execa';
import type { DevelopmentPorts } from './ports';

const EXPO_OPTIONS = { phone: ['--dev-client', '--scheme', 'windband'], browser: ['--web'] };

/** Runs the Expo dev server of dev/phone or dev/browser. Resolves when `cancelSignal` stops it; rejects on any other exit. */
export async function runExpo(
  project: 'phone' | 'browser',
  ports: DevelopmentPorts,
  cancelSignal: AbortSignal,
): Promise<void> {
  const result = await execa('expo', ['start', '--port', String(ports[project]), ...EXPO_OPTIONS[project]], {
    cwd: `dev/${project}`,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    cancelSignal,
    reject: false,
    env: {
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_API_PORT: String(ports.api),
      EXPO_PUBLIC_STAND_IN_PORT: String(ports.standIns),
    },
  });
  if (!cancelSignal.aborted) {
    throw new Error(`The Expo dev server of dev/${project} exited (${result.signal ?? `code ${result.exitCode}`}).`);
  }
}
