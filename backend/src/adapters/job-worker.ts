import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AppContext } from '#context';

import { createDatabase, createPool } from './database/connection';
import type { Job } from './job-queue';
import {
  deleteExhaustedJobsJob,
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeat,
  unlockAbandonedJobs,
} from './job-recovery';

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

/** Runs `jobs`, through database outages too, until the returned function is called. */
export async function startJobWorker(
  context: AppContext,
  moduleJobs: Job<unknown>[],
): Promise<() => Promise<void>> {
  const jobs: Job<unknown>[] = [...moduleJobs, deleteExhaustedJobsJob];
  const { config, logger } = context;
  // One more connection than jobs, for LISTEN.
  const pgPool = createPool(config.DATABASE_URL, logger, CONCURRENT_JOB_COUNT + 1);
  const database = createDatabase(pgPool);
  const stopController = new AbortController();
  let runner: Runner | undefined;
  let workerId = '';
  let runningJobCount = 0;

  async function runJob(job: Job<unknown>, payload: unknown) {
    runningJobCount += 1;
    await job.run(context, payload).finally(() => (runningJobCount -= 1));
  }

  async function startRunner() {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (workerId = workerPool.id));
    // A pool shuts itself down when the database stays unreachable for minutes.
    events.on('pool:release', () => (runner = undefined));
    runner = await run({
      pgPool,
      events,
      concurrency: CONCURRENT_JOB_COUNT,
      noHandleSignals: true,
      logger: createWorkerLogger(logger),
      taskList: Object.fromEntries(
        jobs.map((job) => [job.name, (payload: unknown) => runJob(job, payload)]),
      ),
      parsedCronItems: parseCronItems(
        jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
      ),
      // Only batched results are retried; otherwise a lost connection is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    runner.promise.catch((error: unknown) => logger.error({ err: error }, 'job worker stopped'));
  }

  async function superviseRunner() {
    while (
      await setTimeout(HEARTBEAT_INTERVAL_MS, true, { signal: stopController.signal }).catch(
        () => false,
      )
    ) {
      try {
        if (runningJobCount > 0) await recordHeartbeat(database, workerId);
        await unlockAbandonedJobs(database);
        if (!runner) await startRunner();
      } catch (error) {
        logger.warn({ err: error }, 'job supervision failed');
      }
    }
  }

  await startRunner();
  const supervision = superviseRunner();
  return async () => {
    stopController.abort();
    await supervision;
    await runner?.stop();
    await pgPool.end();
  };
}
