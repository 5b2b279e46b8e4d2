import type { Database } from '#adapters/database/connection';
import { acquireTransactionLock } from '#adapters/database/locks';

/** Serializes the changes to the connection between two users, which may have no row yet. */
export function lockPair(transaction: Database, pair: string[]): Promise<void> {
  return acquireTransactionLock(transaction, `connection:${pair.toSorted().join(':')}`);
}

/** Ends the connection or request between the two users in `pair`, in the caller's transaction. */
export async function disconnectPair(transaction: Database, pair: string[]): Promise<void> {
  await lockPair(transaction, pair);
  await transaction
    .deleteFrom('connections')
    .where('fromId', 'in', pair)
    .where('toId', 'in', pair)
    .where('status', '!=', 'declined')
    .execute();
  // Deleting a declined request would let its sender skip the waiting period.
  await transaction
    .updateTable('connections')
    .set({ isWithdrawn: true })
    .where('fromId', 'in', pair)
    .where('toId', 'in', pair)
    .execute();
}
