import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { serverPaths } from '@reencuentro/contracts/links';
import { schoolEndpoints } from '@reencuentro/contracts/school';
import { AppState, Platform } from 'react-native';

import { callApi } from '@/api/client';
import { getServices } from '@/services/registry';

import { startTabSynchronization } from './browser-tabs';
import { clearCache, expireQueries } from './cache';
import { restoreCache, startCachePersistence } from './cache-persistence';
import { setIsOffline, useConnectivityStore } from './connectivity';
import { useDraftStore } from './drafts';
import { startNotificationDelivery, synchronizeNotifications } from './notification-delivery';
import { getSessionToken, useSessionStore, useTokenStore } from './session';
import { endRevokedSessions, refreshCurrentUser, refreshSchool, signOut } from './session-actions';
import { useSettingsStore } from './settings';

const HEALTH_PROBE_INTERVAL_MS = 3000;

/** Loads everything stored on the device; it needs no network. */
export async function restoreState(): Promise<void> {
  await Promise.allSettled([
    useSettingsStore.persist.rehydrate(),
    useTokenStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
    useDraftStore.persist.rehydrate(),
    restoreCache(),
  ]);
  // The two stores can disagree: the iOS keychain survives a reinstall, for example.
  if (!getSessionToken()) {
    useSessionStore.setState({ user: null });
    clearCache();
  } else if (!useSessionStore.getState().user) {
    signOut();
  }
}

function synchronizeAccount(): void {
  void Promise.allSettled([
    refreshSchool(),
    refreshCurrentUser(),
    endRevokedSessions(),
    synchronizeNotifications(),
  ]);
}

function resumeSynchronization(): void {
  synchronizeAccount();
  expireQueries();
}

function probeServer(): void {
  // The client clears the offline state when the probe succeeds.
  if (useConnectivityStore.getState().isOffline)
    callApi(schoolEndpoints.getHealth).catch(() => undefined);
}

/** Keeps the stores in step with the server and the device until the returned function is called. */
export function startSynchronization(): () => void {
  configureNetInfo({
    reachabilityUrl: `${getServices().serverUrl}${serverPaths.api}${schoolEndpoints.getHealth.path}`,
    reachabilityShouldRun: () => false,
  });
  const probeTimer = setInterval(probeServer, HEALTH_PROBE_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeSynchronization();
  });
  const unsubscribers = [
    () => clearInterval(probeTimer),
    () => appStateSubscription.remove(),
    startCachePersistence(),
    startNotificationDelivery(),
    addNetworkListener(({ isConnected }) =>
      isConnected === false ? setIsOffline(true) : probeServer(),
    ),
    useConnectivityStore.subscribe(({ isOffline }) => {
      if (!isOffline) resumeSynchronization();
    }),
  ];
  if (Platform.OS === 'web') unsubscribers.push(startTabSynchronization());
  synchronizeAccount();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
