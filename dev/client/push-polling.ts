import type { AppDependencies } from '@wind-band/app/src/dependencies';
import type { PushData } from '@wind-band/contract/notifications';

const POLL_INTERVAL_MS = 1000;
const TOKEN_KEY = 'fake-push-token';

export interface ReceivedPush extends PushData {
  token: string;
  title: string;
  body: string;
}

/** Returns this installation's fake device token, creating it on first use. */
export function getFakeDeviceToken({ storage, generateId }: Pick<AppDependencies, 'storage' | 'generateId'>): string {
  const token = storage.getItem(TOKEN_KEY) ?? generateId();
  storage.setItem(TOKEN_KEY, token);
  return token;
}

/** Calls `onPush` for each message that the server's fake PushSender records for `token` from now on. */
export function pollPushes(standInUrl: string, token: string, onPush: (push: ReceivedPush) => void): void {
  let seenCount: number | undefined;

  async function fetchNewPushes(): Promise<void> {
    const response = await fetch(`${standInUrl}/pushes`);
    const pushes = (await response.json()) as ReceivedPush[];
    pushes
      .slice(seenCount ?? pushes.length)
      .filter((push) => push.token === token)
      .forEach(onPush);
    seenCount = pushes.length;
  }

  // A failed poll means that the phone is offline or the server is restarting; the next poll tries again.
  setInterval(() => void fetchNewPushes().catch(() => undefined), POLL_INTERVAL_MS);
}
