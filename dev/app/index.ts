// Enables Fast Refresh and the error overlay in a browser.
import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import { deviceServices } from '@/services/device-services';

import { FakePushService, SCRIPTED_NOTIFICATIONS } from './fake-push-service';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl)
  throw new Error('EXPO_PUBLIC_SERVER_URL is not set; start the app with "npm run dev"');

registerApp({
  ...deviceServices,
  serverUrl,
  pushService: new FakePushService(SCRIPTED_NOTIFICATIONS),
});
