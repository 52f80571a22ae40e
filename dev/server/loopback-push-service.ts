import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerHttp2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';

export interface PushRequest {
  headers: IncomingHttpHeaders;
  body: string;
}

export interface PushReply {
  status: number;
  headers?: Record<string, string>;
  body?: object;
}

export interface LoopbackPushService {
  origin: string;
  dropConnections: () => void;
  stop: () => Promise<void>;
}

/** Starts an HTTP/2 server for the real APNs and FCM gateways to call. If `getReply` returns null, it never answers. */
export async function startLoopbackPushService(
  getReply: (request: PushRequest) => PushReply | null,
): Promise<LoopbackPushService> {
  const server = createServer({ settings: { maxConcurrentStreams: 1000 } });
  const sessions = new Set<ServerHttp2Session>();
  const dropConnections = (): void => sessions.forEach((session) => session.destroy());

  server.on('session', (session) => sessions.add(session));
  server.on('stream', (stream, headers) => {
    let body = '';
    // A client that is killed or times out resets its streams.
    stream.on('error', () => undefined);
    stream.setEncoding('utf8').on('data', (chunk: string) => (body += chunk));
    stream.on('end', () => {
      const reply = stream.destroyed || stream.closed ? null : getReply({ headers, body });
      if (reply === null || stream.destroyed) return;
      stream.respond({ ...reply.headers, ':status': reply.status });
      stream.end(reply.body && JSON.stringify(reply.body));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    dropConnections,
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
