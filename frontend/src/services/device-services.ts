import type { AppServices } from './registry';
import { tokenStorage } from './token-storage';

export const deviceServices: Omit<AppServices, 'serverUrl'> = { httpAdapter: 'xhr', tokenStorage };
