import type { Connection } from '@reencuentro/contracts/connections';

import type { Database } from '#adapters/database/connection';
import { acquireTransactionLock } from '#adapters/database/locks';

/** Serializes the changes to the connection between two users, which may have no row yet. */
export function lockPair(transaction: Database, pair: string[]): Promise<void> {
  return acquireTransactionLock(transaction, `connection:${pair.toSorted().join(':')}`);
}

/** The caller holds the row's lock. */
export async function endConnection(
  transaction: Database,
  { id, status }: Pick<Connection, 'id' | 'status'>,
): Promise<void> {
  // Deleting a declined request would let its sender skip the waiting period.
  if (status === 'declined') await setIsWithdrawn(transaction, id, true);
  else await transaction.deleteFrom('connections').where('id', '=', id).execute();
}

export async function setIsWithdrawn(transaction: Database, id: string, isWithdrawn: boolean) {
  await transaction.updateTable('connections').set({ isWithdrawn }).where('id', '=', id).execute();
}

/** Ends the connection or request between the two users in `pair`, in the caller's transaction. */
export async function disconnectPair(transaction: Database, pair: string[]): Promise<void> {
  await lockPair(transaction, pair);
  const connection = await transaction
    .selectFrom('connections')
    .select(['id', 'status'])
    .where('fromId', 'in', pair)
    .where('toId', 'in', pair)
    .forUpdate()
    .executeTakeFirst();
  if (connection) await endConnection(transaction, connection);
}
