import { createNativeDependencies } from './src/adapters/native-dependencies';
import { registerApp } from './src/register-app';

const serverUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
if (typeof serverUrl !== 'string') throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built');

registerApp(createNativeDependencies(new URL(serverUrl).origin));
