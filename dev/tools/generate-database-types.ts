// Migrates a temporary database and writes its Kysely types.
import { fileURLToPath } from 'node:url';

import { createPool } from '@reencuentro/backend/adapters/database/connection';
import { migrateDatabase } from '@reencuentro/backend/adapters/database/migrate';
import { createLogger } from '@reencuentro/backend/adapters/logger';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as GeneratorDialect } from 'kysely-codegen';

import { createTemporaryDatabase, dropDatabase } from '../backend/databases';

const OUTPUT_URL = new URL(
  '../../backend/src/adapters/database/schema.generated.ts',
  import.meta.url,
);

const logger = createLogger('error');
const databaseUrl = await createTemporaryDatabase();
const pool = createPool(databaseUrl, logger);
try {
  await migrateDatabase(databaseUrl, logger);
  await generate({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    dialect: new GeneratorDialect(),
    outFile: fileURLToPath(OUTPUT_URL),
    includePattern: 'public.*',
    camelCase: true,
    // Mirrors the type parsers in the backend's connection.ts.
    typeMapping: { timestamptz: 'Instant', date: 'string', int8: 'number' },
    customImports: { Instant: './column-types' },
  });
} finally {
  await pool.end();
  await dropDatabase(databaseUrl);
}
