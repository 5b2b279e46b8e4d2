import { randomUUID } from 'node:crypto';

import { buildPath } from '@reencuentro/contracts/links';
import type { FastifyRequest } from 'fastify';

import { type Placeholders, prepareQuery } from '#adapters/database/prepared';
import { runInTransaction, type ViewerContext } from '#context';

import { ApiError } from './api-error';

const MAX_KEY_LENGTH = 200;

export function readIdempotencyKey(request: FastifyRequest): ViewerContext['idempotency'] {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw new ApiError(
      'invalid_input',
      `Idempotency-Key must have at most ${MAX_KEY_LENGTH} characters`,
    );
  }
  return {
    key,
    route: buildPath(request.routeOptions.url ?? '', request.params as Record<string, unknown>),
  };
}

/** An earlier request with the same `Idempotency-Key` has created its resource. */
export async function isRepeatedRequest({
  database,
  viewer,
  idempotency,
}: ViewerContext): Promise<boolean> {
  if (!idempotency) return false;
  const claim = await database
    .selectFrom('idempotencyKeys')
    .select('resourceId')
    .where((eb) => eb.and({ userId: viewer.id, ...idempotency }))
    .executeTakeFirst();
  return claim !== undefined;
}

// On a conflict the insert waits for the first request's transaction; the no-op update makes
// RETURNING yield that request's row.
const claimKey = prepareQuery(
  (
    database,
    {
      userId,
      route,
      key,
      resourceId,
      createdAt,
    }: Placeholders<Record<'userId' | 'route' | 'key' | 'resourceId' | 'createdAt', string>>,
  ) =>
    database
      .insertInto('idempotencyKeys')
      .values({ userId, route, key, resourceId, createdAt })
      .onConflict((conflict) => conflict.columns(['userId', 'route', 'key']).doUpdateSet({ key }))
      .returning('resourceId'),
);

/**
 * Runs `insertResource` in a transaction with a new id and returns that id. A request that repeats
 * an `Idempotency-Key` gets the first request's id and inserts nothing.
 */
export function createResource(
  context: ViewerContext,
  insertResource: (context: ViewerContext, id: string) => Promise<unknown>,
  id: string = randomUUID(),
): Promise<string> {
  return runInTransaction(context, async (context) => {
    if (context.idempotency) {
      const [claim] = await claimKey(context.database, {
        ...context.idempotency,
        userId: context.viewer.id,
        resourceId: id,
        createdAt: context.clock.now().toISOString(),
      });
      if (claim && claim.resourceId !== id) return claim.resourceId;
    }
    await insertResource(context, id);
    return id;
  });
}
