import AsyncStorage from '@react-native-async-storage/async-storage';
import { PAGE_SIZE } from '@reencuentro/contracts/common';

import { type CacheState, useCacheStore } from './cache';

const STORAGE_KEY = 'cache';
const SAVE_DELAY_MS = 200;

/** The persistent queries, cut to their first page, with the entities that they refer to. */
function createSnapshot({ entities, queries }: CacheState): CacheState {
  const snapshot: CacheState = { entities: {}, queries: {} };
  for (const [key, { result, isPersistent }] of Object.entries(queries)) {
    if (!isPersistent || !result) continue;
    const { value, entityType } = result;
    const ids = result.ids?.slice(0, PAGE_SIZE);
    snapshot.queries[key] = { isPersistent, result: { value, entityType, ids } };
    if (!entityType || !ids) continue;
    const table = (snapshot.entities[entityType] ??= {});
    for (const id of ids) table[id] = entities[entityType]?.[id];
  }
  return snapshot;
}

export async function restoreCache(): Promise<void> {
  const serializedSnapshot = await AsyncStorage.getItem(STORAGE_KEY);
  if (serializedSnapshot) useCacheStore.setState(JSON.parse(serializedSnapshot) as CacheState);
}

/** Saves shortly after each burst of changes, and at once when the cache is cleared. */
export function startCachePersistence(): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const saveSnapshot = () => {
    saveTimer = undefined;
    void AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(createSnapshot(useCacheStore.getState())),
    );
  };
  const unsubscribe = useCacheStore.subscribe(({ queries }) => {
    if (Object.keys(queries).length === 0) saveSnapshot();
    else saveTimer ??= setTimeout(saveSnapshot, SAVE_DELAY_MS);
  });
  return () => {
    clearTimeout(saveTimer);
    unsubscribe();
  };
}
