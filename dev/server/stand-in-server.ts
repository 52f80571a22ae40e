import { startHttpServer, toRequestListener, type HttpServer } from '@wind-band/server/http/http-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { proxy } from 'hono/proxy';
import type { FakePaymentProvider } from './fake-payment-provider';
import type { FakePushSender } from './fake-push-sender';
import type { DevelopmentPorts } from './ports';

interface StandIns {
  paymentProvider: FakePaymentProvider;
  pushSender: FakePushSender;
}

/** Connects the server's stand-ins with those in the app, and lets the browser preview call the API across origins. */
export function startStandInServer(
  ports: DevelopmentPorts,
  { paymentProvider, pushSender }: StandIns,
): Promise<HttpServer> {
  const app = new Hono();
  app.use(cors());
  app.get('/pushes', (http) => http.json(pushSender.sentPushes));
  app.route('/', paymentProvider.routes);
  app.all('*', (http) => {
    const { pathname, search } = new URL(http.req.url);
    return proxy(`http://127.0.0.1:${ports.api}${pathname}${search}`, { raw: http.req.raw, redirect: 'manual' });
  });
  return startHttpServer(toRequestListener(app), { host: '0.0.0.0', port: ports.standIns });
}
