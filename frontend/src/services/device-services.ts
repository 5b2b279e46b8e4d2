import { mediaPicker } from './media-picker';
import { pushService } from './push-service';
import type { AppServices } from './registry';
import { tokenStorage } from './token-storage';

export const deviceServices: Omit<AppServices, 'serverUrl'> = {
  httpAdapter: 'xhr',
  mediaPicker,
  pushService,
  tokenStorage,
};
