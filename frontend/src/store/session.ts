import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ErrorBody } from '@reencuentro/contracts/errors';
import type { User } from '@reencuentro/contracts/users';
import { Image } from 'expo-image';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { RequestError } from '@/api/request-error';
import { deleteExportedFiles } from '@/services/local-files';
import { getServices } from '@/services/registry';
import { showErrorToast } from '@/utils/toast';

import { clearCache } from './cache';

interface TokenState {
  token?: string;
  /** Sessions signed out on this device that the server has not yet confirmed as ended. */
  revokedTokens: string[];
}

export const useTokenStore = create<TokenState>()(
  persist((): TokenState => ({ revokedTokens: [] }), {
    name: 'tokens',
    storage: createJSONStorage(() => ({
      getItem: (key) => getServices().tokenStorage.getItem(key),
      setItem: (key, value) => getServices().tokenStorage.setItem(key, value),
      removeItem: (key) => getServices().tokenStorage.removeItem(key),
    })),
    skipHydration: true,
  }),
);

export interface SessionState {
  user: User | null;
}

/** The last known account, stored so that the app can start offline. */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ user: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getSessionToken(): string | undefined {
  return useTokenStore.getState().token;
}

/** Ignored when the response belongs to an account that has signed out meanwhile. */
export function updateCurrentUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

/** Forgets the session and everything that was cached for it. */
export function clearSession(): void {
  useTokenStore.setState({ token: undefined });
  useSessionStore.setState({ user: null });
  clearCache();
  void Image.clearDiskCache();
  void getServices().pushService.unregister();
  deleteExportedFiles();
}

/** A 401 or a suspension signs out; another account status leads to the Pending screen. */
export function applySessionError(body: ErrorBody): void {
  const { user } = useSessionStore.getState();
  if (body.code === 'unauthenticated' || body.status === 'suspended') {
    clearSession();
    showErrorToast(new RequestError(body.code, body));
  } else if (body.status && user) {
    updateCurrentUser({ ...user, status: body.status });
  }
}

/** For screens behind the sign-in. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}

export function useIsAdmin(): boolean {
  return useSessionStore((state) => state.user?.role === 'admin');
}

export function useIsCurrentUser(userId: string): boolean {
  return useSessionStore((state) => state.user?.id === userId);
}
