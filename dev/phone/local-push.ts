import type { AppDependencies } from '@wind-band/app/src/dependencies';
import type { Push } from '@wind-band/app/src/ports/push';
import { PUSH_CHANNEL_IDS } from '@wind-band/contract/notifications';
import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { getFakeDeviceToken, pollPushes } from '../client/push-polling';

/** Shows the fake sender's messages as local notifications. Permissions, channels and taps use the real adapter. */
export function createLocalPush(dependencies: AppDependencies, standInUrl: string): Push {
  const token = getFakeDeviceToken(dependencies);
  pollPushes(standInUrl, token, ({ title, body, type, targetId, revision }) => {
    const content = { title, body, data: { type, targetId, revision } };
    void scheduleNotificationAsync({ content, trigger: { channelId: PUSH_CHANNEL_IDS[type] } });
  });

  return {
    ...dependencies.push,
    getDeviceToken: () => Promise.resolve({ platform: Platform.OS === 'ios' ? 'ios' : 'android', token }),
  };
}
