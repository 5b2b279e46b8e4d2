import type { Database } from '@reencuentro/backend/adapters/database/connection';
import { sql } from 'kysely';

/** Removes the immediate jobs that the open transaction enqueued; `now()` is its start time. */
export async function discardTransactionJobs(transaction: Database): Promise<void> {
  await sql`select graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where created_at = now() and run_at <= now())
  )`.execute(transaction);
}
