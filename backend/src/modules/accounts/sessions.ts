import { randomBytes } from 'node:crypto';

import type { Session } from '@reencuentro/contracts/accounts';

import type { AppContext, ViewerContext } from '#context';
import { hashSessionToken } from '#http/authentication';
import { addPhotoUrl } from '#modules/members/summary';

import type { UserRow } from './queries';

export async function createSession(context: AppContext, user: UserRow): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const now = context.clock.now();
  await context.database
    .insertInto('sessions')
    .values({
      tokenHash: hashSessionToken(token),
      userId: user.id,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return { token, user: addPhotoUrl({ ...context, viewer: user }, user) };
}

export async function deleteCurrentSession({ database, viewer }: ViewerContext): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
}

export async function deleteSessions(
  { database }: AppContext,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .execute();
}
