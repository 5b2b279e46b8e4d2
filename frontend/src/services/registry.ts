import type { AxiosAdapter } from 'axios';

import type { MediaPicker, PushService, TokenStorage } from './types';

/** What the app needs from the device. The entry point chooses the implementations. */
export interface AppServices {
  /** The server's origin, without `/api`. */
  serverUrl: string;
  /** `xhr` is the axios adapter that reports upload progress. */
  httpAdapter: AxiosAdapter | 'xhr';
  tokenStorage: TokenStorage;
  mediaPicker: MediaPicker;
  pushService: PushService;
}

let currentServices: AppServices | undefined;

export function setServices(services: AppServices): void {
  currentServices = services;
}

export function getServices(): AppServices {
  if (!currentServices) throw new Error('getServices was called before setServices');
  return currentServices;
}
