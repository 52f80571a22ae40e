import { PushData } from '@wind-band/contract/notifications';
import { type } from '@wind-band/contract/schema';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionStatus, Push } from '../ports/push';

function toPermissionStatus({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  // Before Android 13 there is no prompt: notifications can only be switched back on in the system settings.
  const hasPrompt = Platform.OS !== 'android' || Platform.Version >= 33;
  return canAskAgain && hasPrompt ? 'undetermined' : 'denied';
}

function parseTap(response: Notifications.NotificationResponse | null): PushData | null {
  const data = PushData(response?.notification.request.content.data);
  return data instanceof type.errors ? null : data;
}

export function createNativePush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: Platform.OS === 'android',
        shouldSetBadge: false,
      }),
  });

  return {
    async createChannels(channelNames) {
      if (Platform.OS !== 'android') return;
      for (const [channelId, name] of Object.entries(channelNames)) {
        await Notifications.setNotificationChannelAsync(channelId, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),
    async getDeviceToken() {
      const deviceToken = await Notifications.getDevicePushTokenAsync();
      return { platform: deviceToken.type === 'ios' ? 'ios' : 'android', token: String(deviceToken.data) };
    },
    getInitialTap() {
      const data = parseTap(Notifications.getLastNotificationResponse());
      Notifications.clearLastNotificationResponse();
      return data;
    },
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        // Android can recreate the activity in the same process, where getInitialTap would return this tap again.
        Notifications.clearLastNotificationResponse();
        const data = parseTap(response);
        if (data !== null) listener(data);
      });
      return () => subscription.remove();
    },
    subscribeToArrivals(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
