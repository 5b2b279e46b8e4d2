import type { AppContext, ViewerContext } from '@reencuentro/backend/context';
import type { UserRow } from '@reencuentro/backend/modules/accounts/queries';
import { subHours } from 'date-fns/subHours';

/** What each domain's seed function receives. */
export interface SeedContext {
  context: AppContext;
  admin: UserRow;
  /** The account behind the `member` test login. */
  testMember: UserRow;
  /** The other approved members. */
  members: UserRow[];
  /** The members connected to `testMember`. */
  connections: UserRow[];
}

/** A context for calling services as `user`, with the clock set `hoursAgo` hours back. */
export function impersonateUser(context: AppContext, user: UserRow, hoursAgo = 0): ViewerContext {
  return {
    ...context,
    viewer: { ...user, sessionId: '' },
    clock: { now: () => subHours(context.clock.now(), hoursAgo) },
  };
}
