import { sql } from 'kysely';

import type { Database } from './connection';

/** Serializes the transactions that use `lockName`, where no single row exists to lock. */
export async function acquireTransactionLock(transaction: Database, lockName: string) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
