// Stores the seed data, in this version's schema, for the migration test. Run it once per release.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

import { seedDatabase } from '../seed/index';
import { createTestServer } from '../testing/test-server';

const server = await createTestServer();
try {
  await seedDatabase(server.context);
  const dump = execFileSync(
    'pg_dump',
    ['--no-owner', '--no-privileges', '--rows-per-insert=500', server.settings.DATABASE_URL],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  // Without psql's own commands, the dump loads through an ordinary connection.
  const statements = dump.replace(/^\\(un)?restrict .*$/gm, '');
  // The `wx` flag refuses to overwrite the dump of a released version.
  await writeFile(
    new URL(`../dumps/${process.env.npm_package_version}.sql.gz`, import.meta.url),
    gzipSync(statements),
    { flag: 'wx' },
  );
} finally {
  await server.stop();
}
