import type { Plan } from '@wind-band/contract/account';
import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type { RateLimiter } from './http/rate-limiter';
import type { Clock } from './ports/clock';
import type { ImageGenerator } from './ports/image-generator';
import type { Mailer } from './ports/mailer';
import type { PaymentProvider } from './ports/payment-provider';
import type { PushSender } from './ports/push-sender';

/** The file names of the entry points in renderers/. */
export type RendererName = 'flyer' | 'poster' | 'ticket-list';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** The origin under which users reach this server, without a trailing slash. */
  publicUrl: string;
  /** Signs session tokens and keys the hashes of emailed codes and rate limit keys. */
  authSecret: string;
  mediaDirectory: string;
  /** The number of reverse proxies in front of the server that append to X-Forwarded-For. */
  trustedProxyCount: number;
  /** 0 disables the response cache. */
  responseCacheTtlMs: number;
  /** Returns the arguments with which Node runs a renderer's entry point. */
  getRendererArguments: (rendererName: RendererName) => string[];
  /** Who runs this service, as shown in the terms, the privacy policy and the 特定商取引法 notice. */
  operator: { name: string; representative: string; address: string; phone: string; email: string };
}

/** What an entry point passes to startServer: real adapters in production, stand-ins in development and tests. */
export interface ServerDependencies {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  /** Null if the service is not configured. */
  paymentProvider: PaymentProvider | null;
  /** Null if the service is not configured. */
  imageGenerator: ImageGenerator | null;
}

export interface ServerContext extends ServerDependencies {
  config: ServerConfig;
  database: Database;
  rateLimiter: RateLimiter;
}

export interface RequestContext extends ServerContext {
  /** The bearer token of the request, not yet verified. */
  token: string | null;
  clientAddress: string;
}

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  isGuest: boolean;
  isEditor: boolean;
  plan: Plan;
  planExpiresAt: string | null;
}

export interface UserContext extends ServerContext {
  user: AuthenticatedUser;
}
