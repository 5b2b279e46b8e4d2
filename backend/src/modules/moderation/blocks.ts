// The effects of a block are defined by `isNotBlocked` in visibility/predicates.ts.
import type { BlockedMember } from '@reencuentro/contracts/blocks';
import type { Page } from '@reencuentro/contracts/common';

import { runInTransaction, type ViewerContext } from '#context';
import { ApiError, createFieldError, requireFound } from '#http/api-error';
import { fetchPage, type Keyset, mapPage } from '#http/pagination';
import { disconnectPair } from '#modules/connections/pairs';

const newestFirst: Keyset<'blockedAt' | 'id'> = {
  direction: 'desc',
  columns: [
    { column: 'blocks.createdAt', field: 'blockedAt', type: 'timestamptz' },
    { column: 'blocks.blockedId', field: 'id', type: 'uuid' },
  ],
};

export async function listBlockedMembers(
  { database, viewer }: ViewerContext,
  cursor?: string,
): Promise<Page<BlockedMember>> {
  const query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'fullName', 'gradYear', 'role', 'blocks.createdAt as blockedAt'])
    .where('blockerId', '=', viewer.id);
  const page = await fetchPage(query, newestFirst, cursor);
  return mapPage(page, (row) => ({ ...row, photoKey: null, photoUrl: null }));
}

export function blockMember(context: ViewerContext, blockedId: string): Promise<void> {
  const blockerId = context.viewer.id;
  if (blockedId === blockerId)
    throw createFieldError('invalid_input', 'userId', "must not be the caller's id");
  const pair = [blockerId, blockedId];

  return runInTransaction(context, async ({ database, clock }) => {
    // The lock keeps either user from becoming an administrator before the block commits.
    const users = await database
      .selectFrom('users')
      .select(['id', 'role'])
      .where('id', 'in', pair)
      .where('status', 'in', ['approved', 'suspended'])
      .orderBy('id')
      .forShare()
      .execute();
    requireFound(
      users.find(({ id }) => id === blockedId),
      'member',
      blockedId,
    );
    if (users.some(({ role }) => role === 'admin')) {
      throw new ApiError('admin_block', 'an administrator can neither block nor be blocked');
    }
    await disconnectPair(database, pair);
    await database
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unblockMember(
  { database, viewer }: ViewerContext,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId: viewer.id, blockedId }))
    .execute();
}
