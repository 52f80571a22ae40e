import type { PushFailure, PushMessage, PushSender } from '@wind-band/server/ports/push-sender';

/** A message as one device receives it. */
export interface SentPush extends Omit<PushMessage, 'devices'> {
  token: string;
}

export interface FakePushSender extends PushSender {
  sentPushes: SentPush[];
  /** Sends to a token in this map fail with its kind. */
  failureKindsByToken: Map<string, PushFailure['kind']>;
}

export function createFakePushSender(onSend?: (message: PushMessage) => void): FakePushSender {
  const sentPushes: SentPush[] = [];
  const failureKindsByToken = new Map<string, PushFailure['kind']>();

  return {
    sentPushes,
    failureKindsByToken,
    send(message) {
      const { devices, ...content } = message;
      const failures: PushFailure[] = [];
      for (const device of devices) {
        const kind = failureKindsByToken.get(device.token);
        if (kind === undefined) sentPushes.push({ ...content, token: device.token });
        else failures.push({ device, kind, reason: kind });
      }
      onSend?.(message);
      return Promise.resolve(failures);
    },
  };
}
