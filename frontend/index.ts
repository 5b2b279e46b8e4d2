import { registerApp } from '@/register-app';
import { deviceServices } from '@/services/device-services';
import { getServerUrl } from '@/services/server-url';

registerApp({ ...deviceServices, serverUrl: getServerUrl() });
