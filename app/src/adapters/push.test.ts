import { setNotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePush } from './push';

jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

test('a push in the foreground has a sound on Android, which shows no banner without one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createNativePush();

  const [{ handleNotification }] = jest.mocked(setNotificationHandler).mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});
