import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';

const IDLE_TIMEOUT_MS = 60_000;

export interface Http2Response {
  status: number;
  retryAfterMs: number | undefined;
  body: string;
}

export interface Http2Client {
  /** Rejects if the connection fails or no complete response arrives within the timeout. */
  post(path: string, headers: OutgoingHttpHeaders, body: string): Promise<Http2Response>;
}

/** Multiplexes requests to `origin` over one connection, which is opened on demand and replaced after a failure. */
export function createHttp2Client(origin: string, timeoutMs: number): Http2Client {
  let currentSession: ClientHttp2Session | undefined;

  function getOpenSession(): ClientHttp2Session {
    if (currentSession !== undefined && !currentSession.closed && !currentSession.destroyed) return currentSession;

    const session = connect(origin);
    // Each stream reports a session error itself; without a listener here it would end the process.
    session.on('error', () => undefined);
    session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
    session.unref();
    currentSession = session;
    return session;
  }

  return {
    post: (path, headers, body) =>
      new Promise((resolve, reject) => {
        const session = getOpenSession();
        const stream = session.request({ ...headers, ':method': 'POST', ':path': path });
        const timeout = setTimeout(
          () => session.destroy(new Error(`no response within timeoutMs=${timeoutMs}`)),
          timeoutMs,
        );
        const response: Http2Response = { status: 0, retryAfterMs: undefined, body: '' };

        stream.on('response', (responseHeaders) => {
          response.status = responseHeaders[':status'] ?? 0;
          response.retryAfterMs = Number(responseHeaders['retry-after']) * 1000 || undefined;
        });
        stream.setEncoding('utf8').on('data', (chunk: string) => (response.body += chunk));
        stream.on('error', reject);
        stream.on('close', () => {
          clearTimeout(timeout);
          if (response.status === 0) reject(new Error(`stream closed without a response, rstCode=${stream.rstCode}`));
          else resolve(response);
        });
        stream.end(body);
      }),
  };
}
