import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { connectClient } from '@reencuentro/backend/adapters/database/connection';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../backend/databases';
import { TEST_PASSWORD, testLogins } from '../seed/logins';
import { ApiClient } from '../testing/api-client';
import { createTestServer } from '../testing/test-server';

const dumpNames = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.sql.gz'));

async function countRowsByTable(client) {
  const { rows: tables } = await client.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  const rowCounts = {};
  for (const { tablename } of tables) {
    const { rowCount } = await client.query(`select from ${tablename}`);
    if (rowCount > 0) rowCounts[tablename] = rowCount;
  }
  return rowCounts;
}

test.for(dumpNames)('the data in %s migrates whole to the current schema', async (dumpName) => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const client = await connectClient(databaseUrl);
  onTestFinished(() => client.end());
  await client.query(gunzipSync(readFileSync(join(import.meta.dirname, dumpName))).toString());
  await client.query('reset search_path');
  const storedRowCounts = await countRowsByTable(client);

  const server = await createTestServer({ settings: { DATABASE_URL: databaseUrl } });
  onTestFinished(() => server.stop());
  expect(await countRowsByTable(client)).toMatchObject(storedRowCounts);

  const { token, user } = await server.anonymous.call('POST', '/auth/login', {
    email: testLogins.member,
    password: TEST_PASSWORD,
  });
  expect(user.memberNumber).toBe('2005-00001');
  const member = new ApiClient(server.url, token);
  for (const path of [
    '/posts',
    '/members?q=garcia',
    '/connections',
    '/events',
    '/albums',
    '/tournaments',
    '/notifications',
  ]) {
    expect((await member.listAll(path)).length, path).toBeGreaterThan(1);
  }
});
