import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { getSystemErrorCode } from '@wind-band/server/database/connection-errors';

const POLL_INTERVAL_MS = 200;

/** Rejects with one line that names the fix if a port is in use. Expo would skip its server and exit with code 0. */
export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer();
    try {
      await once(server.listen(port), 'listening');
    } catch (error) {
      const message =
        getSystemErrorCode(error) === 'EADDRINUSE'
          ? `Port ${port} is in use: stop the process that uses it, or set another PORT (see .env.example).`
          : `Cannot listen on port ${port}: set PORT to a number from 1024 to 65530 (see .env.example).`;
      throw new Error(message, { cause: error });
    }
    await once(server.close(), 'close');
  }
}

async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves when `port` accepts connections or `cancelSignal` aborts. */
export async function waitForPort(port: number, cancelSignal: AbortSignal): Promise<void> {
  while (!cancelSignal.aborted && !(await isPortListening(port))) await setTimeout(POLL_INTERVAL_MS);
}
