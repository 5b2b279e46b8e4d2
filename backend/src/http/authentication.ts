import { hash } from 'node:crypto';

import type { AccessPolicy } from '@reencuentro/contracts/endpoint';
import type { UserStatus } from '@reencuentro/contracts/users';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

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

const selectSession = prepareQuery((database, { tokenHash }: Placeholders<{ tokenHash: string }>) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id',
      'sessions.id as sessionId',
      'fullName',
      'gradYear',
      'role',
      'status',
      'lastUsedAt',
    ])
    .where('tokenHash', '=', tokenHash)
    .where('status', '!=', 'deleted')
    .$narrowType<{ status: UserStatus }>(),
);

async function findViewer(
  { database, clock }: AppContext,
  token: string,
): Promise<Viewer | undefined> {
  const [session] = await selectSession(database, { tokenHash: hashSessionToken(token) });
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
  policy: Exclude<AccessPolicy, 'public'>,
  authorizationHeader = '',
): Promise<Viewer> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  const viewer = token && (await findViewer(context, token));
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
