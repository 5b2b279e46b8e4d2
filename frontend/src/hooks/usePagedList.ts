import type { Page } from '@reencuentro/contracts/common';
import type { Endpoint, EndpointInput } from '@reencuentro/contracts/endpoint';
import type { z } from 'zod';

import { type RequestInput, sendRequest } from '@/api/client';
import { createQueryKey, type Entity, type EntityType, runQuery } from '@/store/cache';

import { type QueryOptions, useCachedQuery } from './useCachedQuery';

export interface PagedListState<E extends Entity> {
  entityType: EntityType<E>;
  /** Undefined until the first page has loaded. */
  ids: string[] | undefined;
  error: unknown;
  isFetching: boolean;
  hasMore: boolean;
  /** Reloads from the first page. */
  refetch: () => Promise<void>;
  loadMore: () => Promise<void>;
}

export function usePagedList<
  Item extends Entity,
  E extends Endpoint & { response: z.ZodType<Page<Item>> },
>(
  entityType: EntityType<Item>,
  endpoint: E,
  input: EndpointInput<E>,
  options?: QueryOptions,
): PagedListState<Item> {
  const key = createQueryKey(endpoint, input);
  const { params, query } = input as RequestInput;

  async function loadPages(maxPageCount: number, startCursor?: string) {
    const items: Item[] = [];
    let nextCursor = startCursor ?? null;
    let pageCount = 0;
    do {
      const page: Page<Item> = await sendRequest(endpoint, {
        params,
        query: { ...query, cursor: nextCursor },
      });
      items.push(...page.items);
      nextCursor = page.nextCursor;
      pageCount += 1;
    } while (nextCursor && pageCount < maxPageCount);
    return { entityType, items, nextCursor, pageCount };
  }

  const { result = {}, error, requestId, refetch } = useCachedQuery(key, loadPages, options);
  const { ids, nextCursor, pageCount = 1 } = result;
  const isFetching = requestId !== undefined;

  async function loadMore() {
    if (!nextCursor || isFetching) return;
    const loadNextPage = async () => ({
      ...(await loadPages(1, nextCursor)),
      pageCount: pageCount + 1,
      isAppended: true,
    });
    await runQuery(key, loadNextPage, options?.isPersistent);
  }

  return { entityType, ids, error, isFetching, hasMore: Boolean(nextCursor), refetch, loadMore };
}
