// The normalized cache: each entity is stored once by id, and a list holds only ids.
import type { Endpoint } from '@reencuentro/contracts/endpoint';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

export interface Entity {
  id: string;
}

/** The name of a table in the cache, typed with its row. */
export type EntityType<E extends Entity> = string & { readonly entity?: E };

interface QueryResult {
  /** A response that is cached whole. */
  value?: unknown;
  /** A response that is cached as entities. */
  entityType?: string;
  ids?: string[];
  nextCursor?: string | null;
  pageCount?: number;
}

export interface QueryState {
  result?: QueryResult;
  error?: unknown;
  /** The request in flight. Only its response is applied, so a slow one never replaces a newer one. */
  requestId?: number;
  fetchedAt?: number;
  /** `invalidated`: a write changed the result. `expired`: it may have changed over time. */
  staleness?: 'invalidated' | 'expired';
  /** Stored on the device for offline use. */
  isPersistent?: boolean;
}

export interface CacheState {
  entities: Record<string, Record<string, Entity | undefined> | undefined>;
  queries: Record<string, QueryState>;
}

export const useCacheStore = create<CacheState>(() => ({ entities: {}, queries: {} }));

// Requests and local writes share one sequence, which tells whether a response predates a write.
let lastSequenceNumber = 0;
const localWriteNumbers = new Map<string, number>();

export function defineEntityType<E extends Entity>(name: string): EntityType<E> {
  return name;
}

export function createQueryKey(endpoint: Endpoint, input: object = {}): string {
  return `${endpoint.path} ${JSON.stringify(input)}`;
}

function selectEntity<E extends Entity>(
  state: CacheState,
  type: EntityType<E>,
  id: string,
): E | undefined {
  return state.entities[type]?.[id] as E | undefined;
}

export function getEntity<E extends Entity>(type: EntityType<E>, id: string): E | undefined {
  return selectEntity(useCacheStore.getState(), type, id);
}

export function useEntity<E extends Entity>(type: EntityType<E>, id: string): E | undefined {
  return useCacheStore((state) => selectEntity(state, type, id));
}

function writeEntities(type: string, changes: Record<string, Entity | undefined>): void {
  useCacheStore.setState(({ entities }) => ({
    entities: { ...entities, [type]: { ...entities[type], ...changes } },
  }));
}

function writeLocalChange(type: string, id: string, entity: Entity | undefined): void {
  localWriteNumbers.set(`${type}:${id}`, ++lastSequenceNumber);
  writeEntities(type, { [id]: entity });
}

function updateQueries(
  getChanges: (query: QueryState, key: string) => QueryState | undefined,
): void {
  useCacheStore.setState(({ queries }) => ({
    queries: Object.fromEntries(
      Object.entries(queries).map(([key, query]) => {
        const changes = getChanges(query, key);
        return [key, changes ? { ...query, ...changes } : query];
      }),
    ),
  }));
}

function updateQuery(key: string, changes: QueryState): void {
  useCacheStore.setState(({ queries }) => ({
    queries: { ...queries, [key]: { ...queries[key], ...changes } },
  }));
}

/** Stores the result of a write; every screen that shows the entity updates. */
export function putEntity<E extends Entity>(type: EntityType<E>, entity: E): void {
  writeLocalChange(type, entity.id, entity);
}

export function patchEntity<E extends Entity>(
  type: EntityType<E>,
  id: string,
  getChanges: (entity: E) => Partial<E>,
): void {
  const entity = getEntity(type, id);
  if (!entity) return;
  const patchedEntity = { ...entity, ...getChanges(entity) };
  // Confirming an optimistic change renders nothing.
  putEntity(type, shallow(entity, patchedEntity) ? entity : patchedEntity);
}

/** Removes an entity from the cache and from every list. */
export function removeEntity(type: string, id: string): void {
  updateQueries(({ result }) =>
    result?.entityType === type && result.ids?.includes(id)
      ? { result: { ...result, ids: result.ids.filter((listedId) => listedId !== id) } }
      : undefined,
  );
  writeLocalChange(type, id, undefined);
}

/** Adds an id to a loaded list without fetching the list again. */
export function insertIntoList(queryKey: string, id: string, position: 'start' | 'end'): void {
  const result = useCacheStore.getState().queries[queryKey]?.result;
  if (!result?.ids || result.ids.includes(id)) return;
  updateQuery(queryKey, {
    result: { ...result, ids: position === 'start' ? [id, ...result.ids] : [...result.ids, id] },
  });
}

/** After a write: visible queries of these endpoints reload now, the others when next shown. */
export function invalidateQueries(...endpoints: Endpoint[]): void {
  updateQueries((_query, key) =>
    endpoints.some(({ path }) => key.startsWith(`${path} `))
      ? { staleness: 'invalidated' }
      : undefined,
  );
}

export function expireQueries(): void {
  updateQueries(({ staleness, requestId }) =>
    staleness || requestId ? undefined : { staleness: 'expired' },
  );
}

export function clearCache(): void {
  localWriteNumbers.clear();
  useCacheStore.setState({ entities: {}, queries: {} });
}

/** Fetches a query. With `isAppended`, `items` continue the list instead of replacing it. */
export type QueryLoader = () => Promise<
  Omit<QueryResult, 'ids'> & { items?: Entity[]; isAppended?: boolean }
>;

/** Stores the items that were not changed locally after request `requestId` began; returns all ids. */
function storeFetchedEntities(type: string, items: Entity[], requestId: number): string[] {
  const currentItems = items.filter(
    ({ id }) => (localWriteNumbers.get(`${type}:${id}`) ?? 0) < requestId,
  );
  writeEntities(type, Object.fromEntries(currentItems.map((item) => [item.id, item])));
  return [...new Set(items.map(({ id }) => id))].filter((id) => getEntity(type, id));
}

export async function runQuery(
  key: string,
  loadResult: QueryLoader,
  isPersistent?: boolean,
): Promise<void> {
  const requestId = ++lastSequenceNumber;
  const getQuery = () => useCacheStore.getState().queries[key];
  updateQuery(key, { requestId, isPersistent, staleness: undefined });
  const outcome: QueryState = { requestId: undefined, error: undefined, fetchedAt: Date.now() };
  try {
    const { items, isAppended, ...result } = await loadResult();
    if (getQuery()?.requestId !== requestId) return;
    const newIds =
      items && result.entityType
        ? storeFetchedEntities(result.entityType, items, requestId)
        : undefined;
    const earlierIds = isAppended ? (getQuery()?.result?.ids ?? []) : [];
    const ids = newIds && [...earlierIds.filter((id) => !newIds.includes(id)), ...newIds];
    updateQuery(key, { ...outcome, result: { ...result, ids } });
  } catch (error) {
    if (getQuery()?.requestId === requestId) updateQuery(key, { ...outcome, error });
  }
}
