import { Logger as WorkerLogger, parseCronItems, run, runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AppContext } from '#context';

import { createPool } from './database/connection';
import type { Job } from './job-queue';

const CONCURRENT_JOB_COUNT = 3;

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(({ taskIdentifier }) => (level: string, message) => {
    logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](
      { taskIdentifier },
      message,
    );
  });
}

export function migrateJobQueue(pgPool: Pool, logger: Logger): Promise<void> {
  return runMigrations({ pgPool, logger: createWorkerLogger(logger) });
}

/** Runs `jobs` until the returned function is called. */
export async function startJobWorker(
  context: AppContext,
  jobs: Job<unknown>[],
): Promise<() => Promise<void>> {
  // One more connection than jobs, for LISTEN.
  const pgPool = createPool(context.config.DATABASE_URL, context.logger, CONCURRENT_JOB_COUNT + 1);
  const runner = await run({
    pgPool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
