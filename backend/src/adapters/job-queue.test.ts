import { test } from '@reencuentro/dev/testing/vitest';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { enqueueJob, registerJobNames } from './job-queue';

test('two transactions add registered jobs in opposite orders without a deadlock', async ({
  server: { database },
}) => {
  const jobs = [{ name: 'first' }, { name: 'second' }];
  await registerJobNames({ database }, jobs);
  const transactions = await Promise.all(jobs.map(() => database.startTransaction().execute()));
  for (const orderedJobs of [jobs, jobs.toReversed()]) {
    await Promise.all(
      orderedJobs.map((job, index) => enqueueJob({ database: transactions[index] }, job)),
    );
  }
  for (const transaction of transactions) await transaction.commit().execute();

  const { rows } = await sql`select from graphile_worker.jobs
    where task_identifier in ('first', 'second')`.execute(database);
  expect(rows).toHaveLength(4);
});
