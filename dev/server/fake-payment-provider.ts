import type { Clock } from '@wind-band/server/ports/clock';
import { Hono } from 'hono';

interface FakePaymentProviderOptions {
  clock: Clock;
  getServerUrl: () => string;
}

export interface FakePaymentProvider {
  /** Served by the stand-in server, for the app's fake store. */
  routes: Hono;
  resetState(): void;
}

export function createFakePaymentProvider(options: FakePaymentProviderOptions): FakePaymentProvider {
  return { routes: new Hono(), resetState() {} };
}
