import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '#startup';

import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Statement names by SQL text; only these texts are sent as named prepared statements. */
export const statementNames = new Map<string, string>();

/** `2027-01-07 23:36:43.12+00` gives `2027-01-07T23:36:43.120Z`; every session is in UTC. */
function formatInstant(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// Rows use the API's formats: ISO 8601 instants, YYYY-MM-DD dates and numeric counts.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, formatInstant);
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(connectionString: string, logger: Logger, size = POOL_SIZE): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation costs more than any of this server's queries.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  });
  // Without listeners, a connection that drops while idle or checked out would crash the process.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Opens one connection, or explains in one line which setting to fix. */
export async function connectClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  }
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  const runQuery = (text: string, values: unknown[]) =>
    client.query({ text, values, name: statementNames.get(text) });
  // Kysely's second overload of `query` takes a cursor, which this dialect is not configured with.
  return {
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy),
  };
}

// Kysely sets up a connection for each new client object, so each wrapper is reused.
const wrappedClients = new WeakMap<pg.PoolClient, PostgresPoolClient>();

async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  let wrappedClient = wrappedClients.get(client);
  if (!wrappedClient) wrappedClients.set(client, (wrappedClient = wrapClient(client)));
  return wrappedClient;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
    // JSON values keep their keys: build them in camelCase with `jsonBuildObject`.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
