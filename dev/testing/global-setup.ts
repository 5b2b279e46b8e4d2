import { migrateDatabase } from '@reencuentro/backend/adapters/database/migrate';
import { createLogger } from '@reencuentro/backend/adapters/logger';

import { createTemporaryDatabase, dropDatabase, getDatabaseName } from '../backend/databases';

/** Migrates one database for a whole Vitest or Playwright run; each test server gets a copy. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl, createLogger('error'));
  process.env.TEMPLATE_DATABASE_NAME = getDatabaseName(databaseUrl);
  return () => dropDatabase(databaseUrl);
}
