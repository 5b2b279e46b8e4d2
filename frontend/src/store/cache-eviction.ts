import { type Entity, type QueryState, removeEntity, useCacheStore } from './cache';
import { notificationEntity } from './notifications';

function invalidateQuery(query: QueryState, id: string): QueryState {
  const { entityType, value = null } = query.result ?? {};
  // A notification quotes its subject without naming its id, so any of them may show it.
  const mayShowSubject = entityType === notificationEntity || JSON.stringify(value).includes(id);
  return { ...query, staleness: 'invalidated', result: mayShowSubject ? undefined : query.result };
}

/**
 * After the visibility of the member or item `id` has changed: drops it and what it authored at
 * once, and reloads every query, since any list or count may depend on it.
 */
export function evictFromCache(id: string): void {
  for (const [type, table = {}] of Object.entries(useCacheStore.getState().entities)) {
    for (const entity of Object.values<(Entity & { authorId?: string }) | undefined>(table)) {
      if (entity?.id === id || entity?.authorId === id) removeEntity(type, entity.id);
    }
  }
  useCacheStore.setState(({ queries }) => ({
    queries: Object.fromEntries(
      Object.entries(queries).map(([key, query]) => [key, invalidateQuery(query, id)]),
    ),
  }));
}
