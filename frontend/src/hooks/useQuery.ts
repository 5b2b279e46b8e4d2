import type { Endpoint, EndpointInput, EndpointOutput } from '@reencuentro/contracts/endpoint';
import type { z } from 'zod';

import { type RequestInput, sendRequest } from '@/api/client';
import { hasErrorCode } from '@/api/request-error';
import {
  createQueryKey,
  type Entity,
  type EntityType,
  removeEntity,
  useEntity,
} from '@/store/cache';

import { type QueryOptions, useCachedQuery } from './useCachedQuery';

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<void>;
}

/** Reads an endpoint whose response is cached whole. */
export function useQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: QueryOptions,
): Query<EndpointOutput<E>> {
  const { result, error, refetch } = useCachedQuery(
    createQueryKey(endpoint, input),
    async () => ({ value: await sendRequest(endpoint, input as RequestInput) }),
    options,
  );
  const data = hasErrorCode(error, 'not_found') ? undefined : result?.value;
  return { data: data as EndpointOutput<E> | undefined, error, refetch };
}

/** Reads one entity by id. It shows at once if a list has loaded it; a 404 drops it from every list. */
export function useEntityQuery<E extends Entity>(
  entityType: EntityType<E>,
  endpoint: Endpoint & { response: z.ZodType<NoInfer<E>> },
  id: string,
  options?: QueryOptions,
): Query<E> {
  const input = { params: { id } };
  async function loadEntity() {
    try {
      return { entityType, items: [await sendRequest<E>(endpoint, input)] };
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) removeEntity(entityType, id);
      throw error;
    }
  }
  const { error, refetch } = useCachedQuery(createQueryKey(endpoint, input), loadEntity, options);
  return { data: useEntity(entityType, id), error, refetch };
}
