import { Platform } from 'react-native';

/** Lets the web build start offline; a phone build already holds its own code. */
export async function registerServiceWorker(): Promise<void> {
  if (Platform.OS === 'web' && 'serviceWorker' in navigator) {
    await navigator.serviceWorker.register('/service-worker.js');
  }
}
