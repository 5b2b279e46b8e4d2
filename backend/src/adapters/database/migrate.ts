import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';
import type { Logger } from 'pino';

import { migrateJobQueue } from '#adapters/job-worker';

import { connectClient, createDatabase, createPool } from './connection';

const MIGRATIONS_DIRECTORY = new URL('../../../migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    migrations[basename(fileName, '.sql')] = {
      async up(database) {
        const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations under a lock, so that several processes can start at once. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const lockClient = await connectClient(databaseUrl);
  const pool = createPool(databaseUrl, logger, 2);
  try {
    await lockClient.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrateJobQueue(pool, logger);
    const migrator = new Migrator({ db: createDatabase(pool), provider: { getMigrations } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw error;
    for (const { migrationName } of results) logger.info({ migrationName }, 'migration applied');
  } finally {
    await Promise.all([pool.end(), lockClient.end()]);
  }
}
