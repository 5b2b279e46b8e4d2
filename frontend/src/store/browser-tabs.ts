// A browser's tabs share one storage, and each writes its own state over the others'.
import { reloadAppAsync } from 'expo';
import type { StorageValue } from 'zustand/middleware';

import { useDraftStore } from './drafts';
import { type SessionState, useSessionStore } from './session';

function applyStorageChange({ key, newValue }: StorageEvent): void {
  if (key === useDraftStore.persist.getOptions().name) void useDraftStore.persist.rehydrate();
  if (key === useSessionStore.persist.getOptions().name && newValue) {
    const { user } = (JSON.parse(newValue) as StorageValue<SessionState>).state;
    if (user?.id !== useSessionStore.getState().user?.id) void reloadAppAsync();
  }
}

/** Follows the drafts, sign-ins and sign-outs of other tabs until the returned function is called. */
export function startTabSynchronization(): () => void {
  window.addEventListener('storage', applyStorageChange);
  return () => window.removeEventListener('storage', applyStorageChange);
}
