import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import promptPassword from '@inquirer/password';
import { emailSchema, fullNameSchema, passwordSchema } from '@reencuentro/contracts/users';
import type { z } from 'zod';

import { systemClock } from '#adapters/clock';
import { createDatabase, createPool } from '#adapters/database/connection';
import { migrateDatabase } from '#adapters/database/migrate';
import { createLogger } from '#adapters/logger';
import { loadDatabaseUrl, readEnvironment } from '#config';
import { ApiError } from '#http/api-error';
import { createAdmin } from '#modules/accounts/service';
import { runCommand, StartupError } from '#startup';

const USAGE = 'Usage: npm run create-admin -- --email <address> --name <full name>';

function parseArgument(name: string, schema: z.ZodType<string>, value: unknown): string {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new StartupError(`${name}: ${result.error.issues[0]?.message}. ${USAGE}`);
}

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return promptPassword({ message: 'Password:', mask: true });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
    strict: false,
  });
  const email = parseArgument('--email', emailSchema, values.email);
  const fullName = parseArgument('--name', fullNameSchema, values.name);
  const databaseUrl = loadDatabaseUrl(readEnvironment());
  const password = parseArgument('password', passwordSchema, await readPassword());

  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  try {
    await createAdmin(
      { database: createDatabase(pool), clock: systemClock },
      { email, fullName, password },
    );
  } catch (error) {
    throw error instanceof ApiError ? new StartupError(`${email}: ${error.message}`) : error;
  } finally {
    await pool.end();
  }
  console.log(`Created administrator ${email}.`);
});
