import { randomBytes } from 'node:crypto';

import { connectClient } from '@reencuentro/backend/adapters/database/connection';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/reencuentro_dev';

/** Ignores `.env`, which may hold production settings that must never receive seed data. */
export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(databaseUrl: string, text: string, values?: string[]) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Locale `C` proves that no search or ordering depends on the database's locale. */
export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount) return;
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8' locale 'C'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}

/** Creates a database on the development server, empty or as a copy, and returns its URL. */
export async function createTemporaryDatabase(templateName?: string): Promise<string> {
  const name = `reencuentro_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfAbsent(databaseUrl, templateName);
  return databaseUrl;
}
