import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from './types';

// A browser has no keychain: this is localStorage, which only the app's own origin can read.
export const tokenStorage: TokenStorage = AsyncStorage;
