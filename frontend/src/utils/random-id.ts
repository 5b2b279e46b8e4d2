import { getRandomValues } from 'expo-crypto';

/** 128 random bits. A browser has no `randomUUID` on a development server's LAN address. */
export function createRandomId(): string {
  return getRandomValues(new Uint32Array(4)).join('-');
}
