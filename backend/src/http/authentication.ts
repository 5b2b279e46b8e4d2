import { hash } from 'node:crypto';

import type { AccessPolicy } from '@reencuentro/contracts/endpoint';
import type { UserStatus } from '@reencuentro/contracts/users';
import DataLoader from 'dataloader';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { type Placeholders, prepareQuery } from '#adapters/database/prepared';
import type { AppContext, Viewer } from '#context';

import { ApiError } from './api-error';

export const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;
// `lastUsedAt` is written at most this often, so that reads stay reads.
const SESSION_TOUCH_INTERVAL_MS = millisecondsInHour;

export function hashSessionToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function createStatusError(status: UserStatus): ApiError {
  return new ApiError('account_not_approved', `account status is ${status}`, { status });
}

const selectSessions = prepareQuery(
  (database, { tokenHashes }: Placeholders<{ tokenHashes: readonly string[] }>) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'fullName', 'gradYear', 'role', 'status'])
      .select(['sessions.id as sessionId', 'tokenHash', 'lastUsedAt'])
      .where('tokenHash', '=', sql<string>`any(${tokenHashes})`)
      .where('status', '!=', 'deleted')
      .$narrowType<{ status: UserStatus }>(),
);

export type SessionLoader = ReturnType<typeof createSessionLoader>;

/** The requests of one event loop turn share a query. It starts after they arrive, and nothing is cached. */
export function createSessionLoader(database: Database) {
  return new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const sessions = await selectSessions(database, { tokenHashes });
      const sessionsByHash = new Map(sessions.map((session) => [session.tokenHash, session]));
      return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}

async function findViewer(
  { database, clock }: AppContext,
  sessionLoader: SessionLoader,
  token: string,
): Promise<Viewer | undefined> {
  const session = await sessionLoader.load(hashSessionToken(token));
  if (!session) return undefined;
  const now = clock.now();
  const idleMs = now.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) return undefined;
  if (idleMs > SESSION_TOUCH_INTERVAL_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', session.sessionId)
      .execute();
  }
  return session;
}

/** Reads the session and the account's status from PostgreSQL and enforces `policy`. */
export async function authorizeRequest(
  context: AppContext,
  sessionLoader: SessionLoader,
  policy: Exclude<AccessPolicy, 'public'>,
  authorizationHeader = '',
): Promise<Viewer> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  const viewer = token && (await findViewer(context, sessionLoader, token));
  if (!viewer) throw new ApiError('unauthenticated', 'a valid bearer token is required');
  if (
    viewer.status === 'suspended' ||
    (viewer.status !== 'approved' && policy !== 'authenticated')
  ) {
    throw createStatusError(viewer.status);
  }
  if (policy === 'admin' && viewer.role !== 'admin') {
    throw new ApiError('forbidden', 'role must be admin');
  }
  return viewer;
}
