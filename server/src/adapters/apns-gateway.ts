import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import type { PushFailure } from '../ports/push-sender';
import { createHttp2Client } from './http2-client';
import { PUSH_REQUEST_TIMEOUT_MS, type PushGateway } from './platform-push-sender';

// APNs refuses a provider token older than 60 minutes, and a new one more often than every 20 minutes.
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60 * 1000;
const MESSAGE_LIFETIME_SECONDS = 3 * 24 * 60 * 60;

export interface ApnsOptions {
  origin: string;
  teamId: string;
  keyId: string;
  /** The content of the .p8 file. */
  privateKey: string;
  bundleId: string;
  timeoutMs?: number;
}

// BadDeviceToken (400) usually means the wrong APNs environment, so only 410 deletes a token.
function classifyFailure(status: number, reason: string): PushFailure['kind'] {
  if (status === 410) return 'invalid_token';
  return status === 429 || status >= 500 || reason === 'ExpiredProviderToken' ? 'transient' : 'permanent';
}

export function createApnsGateway(options: ApnsOptions): PushGateway {
  const client = createHttp2Client(options.origin, options.timeoutMs ?? PUSH_REQUEST_TIMEOUT_MS);
  const privateKey = createPrivateKey(options.privateKey);
  let providerToken: { value: Promise<string>; expiryTime: number } | undefined;

  function getProviderToken(): Promise<string> {
    if (providerToken === undefined || providerToken.expiryTime < Date.now()) {
      const claims = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
        .setIssuer(options.teamId)
        .setIssuedAt();
      providerToken = { value: claims.sign(privateKey), expiryTime: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken.value;
  }

  return async ({ title, body, collapseId, type, targetId, revision }, token) => {
    const headers = {
      authorization: `bearer ${await getProviderToken()}`,
      'apns-topic': options.bundleId,
      'apns-push-type': 'alert',
      'apns-collapse-id': collapseId,
      'apns-expiration': Math.floor(Date.now() / 1000) + MESSAGE_LIFETIME_SECONDS,
    };
    // expo-notifications reads a notification's data from the top-level `body` object.
    const payload = { aps: { alert: { title, body }, sound: 'default' }, body: { type, targetId, revision } };
    const response = await client.post(`/3/device/${token}`, headers, JSON.stringify(payload));
    if (response.status === 200) return null;

    const reason = /"reason":\s*"(\w+)"/.exec(response.body)?.[1] ?? `HTTP ${response.status}`;
    return { kind: classifyFailure(response.status, reason), reason, retryAfterMs: response.retryAfterMs };
  };
}
