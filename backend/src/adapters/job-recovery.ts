// graphile-worker keeps a dead worker's jobs locked for four hours; heartbeats cut that to seconds.
import { sql } from 'kysely';

import type { Database } from './database/connection';
import type { Job } from './job-queue';

export const HEARTBEAT_INTERVAL_MS = 5000;
const heartbeatCutoff = sql<string>`now() - interval '30 seconds'`;

export async function recordHeartbeat(database: Database, workerId: string): Promise<void> {
  await database
    .insertInto('jobHeartbeats')
    .values({ workerId })
    .onConflict((conflict) => conflict.column('workerId').doUpdateSet({ seenAt: sql`now()` }))
    .execute();
}

/** An idle worker sends no heartbeat, so this also frees a job whose fetch response was lost. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.deleteFrom('jobHeartbeats').where('seenAt', '<', heartbeatCutoff).execute();
  await sql`select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${heartbeatCutoff} and locked_by not in (select worker_id from job_heartbeats)
    having count(*) > 0`.execute(database);
}

/** A job that has used up its attempts never runs again, and its payload may name a member. */
export const deleteExhaustedJobsJob: Job = {
  name: 'delete_exhausted_jobs',
  schedule: '53 4 * * *',
  async run({ database }) {
    await sql`select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts)
    )`.execute(database);
  },
};
