import { registerApp } from '@/register-app';
import { deviceServices } from '@/services/device-services';
import { getServerUrl } from '@/services/server-url';
import { registerServiceWorker } from '@/services/service-worker';

registerApp({ ...deviceServices, serverUrl: getServerUrl() });
void registerServiceWorker();
