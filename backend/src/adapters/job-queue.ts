import { sql } from 'kysely';

import type { AppContext } from '#context';

// graphile-worker runs lower numbers first.
const BULK_PRIORITY = 10;

/** Background work. A job that throws is retried with backoff, so `run` must be safe to repeat. */
export interface Job<Payload = void> {
  name: string;
  /** A crontab expression in UTC, for a job that recurs. */
  schedule?: string;
  /** Yields to other jobs, so that a large batch does not delay a reset code. */
  isBulk?: boolean;
  run(context: AppContext, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  jobKey?: string;
}

/** Adds a job through `context.database`, so it commits or rolls back with the caller's writes. */
export async function enqueueJob<Payload>(
  { database }: Pick<AppContext, 'database'>,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await sql`select from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload ?? {})}::json,
    run_at => ${runAt ?? null}::timestamptz, job_key => ${jobKey ?? null}::text,
    priority => ${job.isBulk ? BULK_PRIORITY : 0}::integer
  )`.execute(database);
}

/**
 * graphile-worker stores a job's name at its first use, and two transactions that store the same names
 * in different orders deadlock. Adding and removing one job of each name stores them beforehand.
 */
export function registerJobNames(
  { database }: Pick<AppContext, 'database'>,
  jobs: Job<unknown>[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ id: number }>`select job.id
      from unnest(${jobs.map(({ name }) => name)}::text[]) as name, graphile_worker.add_job(name) as job
    `.execute(transaction);
    await sql`select from graphile_worker.complete_jobs(${rows.map(({ id }) => id)})`.execute(
      transaction,
    );
  });
}
