import pLimit from 'p-limit';
import type { PushDevice, PushFailure, PushMessage, PushSender } from '../ports/push-sender';

// Bounds the memory of a fan-out and the time for which it holds the event loop between two requests of readers.
const MAX_CONCURRENT_SENDS = 250;

// A send that has waited this long for its turn is handed back for a retry, so that a hanging service ends the job in time.
const MAX_QUEUE_TIME_MS = 25_000;

export const PUSH_REQUEST_TIMEOUT_MS = 10_000;

/** Hands one message to one platform's push service. Resolves with null if the service accepted it. */
export type PushGateway = (message: PushMessage, token: string) => Promise<Omit<PushFailure, 'device'> | null>;

/** Routes each device to its platform's gateway. A null gateway stands for a service that is not configured. */
export function createPlatformPushSender(gateways: Record<PushDevice['platform'], PushGateway | null>): PushSender {
  const limiters = { ios: pLimit(MAX_CONCURRENT_SENDS), android: pLimit(MAX_CONCURRENT_SENDS) };

  async function sendToDevice(message: PushMessage, device: PushDevice, deadline: number): Promise<PushFailure | null> {
    const gateway = gateways[device.platform];
    if (gateway === null) return { device, kind: 'permanent', reason: `push for ${device.platform} is not configured` };
    if (Date.now() > deadline) return { device, kind: 'transient', reason: `queued for over ${MAX_QUEUE_TIME_MS} ms` };
    try {
      const failure = await gateway(message, device.token);
      return failure && { ...failure, device };
    } catch (error) {
      return { device, kind: 'transient', reason: String(error) };
    }
  }

  return {
    async send(message) {
      const deadline = Date.now() + MAX_QUEUE_TIME_MS;
      const results = await Promise.all(
        message.devices.map((device) => limiters[device.platform](sendToDevice, message, device, deadline)),
      );
      return results.filter((failure) => failure !== null);
    },
  };
}
