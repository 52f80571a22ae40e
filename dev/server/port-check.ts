import { once } from 'node:events';
import { createServer } from 'node:net';
import { getSystemErrorCode } from '@wind-band/server/database/connection-errors';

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
