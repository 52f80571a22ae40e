import { randomUUID } from 'node:crypto';
import type { PushData } from '@wind-band/contract/notifications';
import { Platform } from 'react-native';
import { createListeners } from './listeners';

export function createFakePush() {
  const taps = createListeners<PushData>();
  const arrivals = createListeners<void>();

  const push = {
    token: randomUUID(),
    permission: 'undetermined',
    /** What the user answers to the permission prompt. */
    promptAnswer: 'granted',
    /** Set this before a cold start. */
    initialTap: null as PushData | null,
    tapNotification: taps.emit,
    receiveNotification: arrivals.emit,

    createChannels: jest.fn(async () => {}),
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => (push.permission = push.promptAnswer)),
    getDeviceToken: async () => ({ platform: Platform.OS, token: push.token }),
    getInitialTap: () => push.initialTap,
    subscribeToTaps: taps.subscribe,
    subscribeToArrivals: arrivals.subscribe,
  };
  return push;
}
