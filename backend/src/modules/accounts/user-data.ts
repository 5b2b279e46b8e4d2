import type { ViewerContext } from '#context';

import { getOwnAccount } from './service';

export async function exportUserData(context: ViewerContext) {
  const { database, viewer } = context;
  const acceptance = await database
    .selectFrom('users')
    .select('termsAcceptedAt')
    .where('id', '=', viewer.id)
    .executeTakeFirst();
  return {
    user: { ...(await getOwnAccount(context)), ...acceptance },
    sessions: await database
      .selectFrom('sessions')
      .leftJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .select(['createdAt', 'lastUsedAt', 'platform as pushPlatform'])
      .where('userId', '=', viewer.id)
      .execute(),
    emailCodeRequests: await database
      .selectFrom('emailCodes')
      .select(['purpose', 'email', 'expiresAt'])
      .where('userId', '=', viewer.id)
      .execute(),
  };
}
