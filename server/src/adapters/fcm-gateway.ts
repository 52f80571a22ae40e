import { PUSH_CHANNEL_IDS } from '@wind-band/contract/notifications';
import type { PushFailure, PushMessage } from '../ports/push-sender';
import { createHttp2Client } from './http2-client';
import { PUSH_REQUEST_TIMEOUT_MS, type PushGateway } from './platform-push-sender';

export interface FcmOptions {
  origin: string;
  projectId: string;
  /** Returns a current OAuth access token; see createFcmTokenSource. */
  getAccessToken: () => Promise<string>;
  timeoutMs?: number;
}

// INVALID_ARGUMENT can be caused by the payload, and a plain 404 by the project id, so only UNREGISTERED deletes a token.
function classifyFailure(status: number, reason: string): PushFailure['kind'] {
  if (reason === 'UNREGISTERED') return 'invalid_token';
  return status === 401 || status === 429 || status >= 500 ? 'transient' : 'permanent';
}

function buildPayload({ title, body, collapseId, type, targetId, revision }: PushMessage, token: string): string {
  const channelId = PUSH_CHANNEL_IDS[type];
  return JSON.stringify({
    message: {
      token,
      notification: { title, body },
      // expo-notifications reads a notification's data from the JSON string `data.body`.
      data: { body: JSON.stringify({ type, targetId, revision }), tag: collapseId },
      android: { priority: 'high', notification: { channel_id: channelId, tag: collapseId } },
    },
  });
}

export function createFcmGateway({
  origin,
  projectId,
  getAccessToken,
  timeoutMs = PUSH_REQUEST_TIMEOUT_MS,
}: FcmOptions): PushGateway {
  const client = createHttp2Client(origin, timeoutMs);

  return async (message, token) => {
    const headers = { authorization: `Bearer ${await getAccessToken()}`, 'content-type': 'application/json' };
    const response = await client.post(
      `/v1/projects/${projectId}/messages:send`,
      headers,
      buildPayload(message, token),
    );
    if (response.status === 200) return null;

    const reason = /"errorCode":\s*"(\w+)"/.exec(response.body)?.[1] ?? `HTTP ${response.status}`;
    return { kind: classifyFailure(response.status, reason), reason, retryAfterMs: response.retryAfterMs };
  };
}
