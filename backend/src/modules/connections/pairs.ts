import type { Database } from '#adapters/database/connection';
import { acquireTransactionLock } from '#adapters/database/locks';

/** Ends the connection or request between the two users in `pair`, in the caller's transaction. */
export async function disconnectPair(transaction: Database, pair: string[]): Promise<void> {
  // `requestConnection` takes the same lock, so no request is added before the caller commits.
  await acquireTransactionLock(transaction, `connection:${[...pair].sort().join(':')}`);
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
