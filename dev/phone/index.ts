import { createNativeDependencies } from '@wind-band/app/src/adapters/native-dependencies';
import { registerApp } from '@wind-band/app/src/register-app';
import Constants from 'expo-constants';
import { createFakePurchases } from '../client/fake-purchases';
import { createLocalPush } from './local-push';

// The API runs on the computer from which the phone loaded this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const standInUrl = `http://${host}:${process.env.EXPO_PUBLIC_STAND_IN_PORT}`;
const dependencies = createNativeDependencies(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);

registerApp({
  ...dependencies,
  push: createLocalPush(dependencies, standInUrl),
  purchases: createFakePurchases(standInUrl),
});
