import { buildPushPath } from '@wind-band/app/src/navigation/linking';
import type { PermissionStatus, Push } from '@wind-band/app/src/ports/push';
import { getFakeDeviceToken, pollPushes } from '../client/push-polling';
import { showBanner } from './banner';
import { browserStorage } from './storage';

/** Shows the fake sender's messages as banners. Add `?push=denied` to the address to preview a denied permission. */
export function createBannerPush(standInUrl: string): Push {
  const token = getFakeDeviceToken({ storage: browserStorage, generateId: () => crypto.randomUUID() });
  const permission: PermissionStatus =
    new URLSearchParams(location.search).get('push') === 'denied' ? 'denied' : 'granted';
  const arrivalListeners = new Set<() => void>();

  pollPushes(standInUrl, token, (push) => {
    showBanner(`${push.title}\n${push.body}`, 10_000, () => location.assign(`/${buildPushPath(push)}`));
    arrivalListeners.forEach((listener) => listener());
  });

  return {
    createChannels: () => Promise.resolve(),
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve(permission),
    getDeviceToken: () => Promise.resolve({ platform: 'ios', token }),
    getInitialTap: () => null,
    subscribeToTaps: () => () => undefined,
    subscribeToArrivals(listener) {
      arrivalListeners.add(listener);
      return () => arrivalListeners.delete(listener);
    },
  };
}
