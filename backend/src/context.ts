import type { UserRole, UserStatus } from '@reencuentro/contracts/users';
import type { Logger } from 'pino';

import type { Clock } from '#adapters/clock';
import type { Database } from '#adapters/database/connection';
import type { Mailer } from '#adapters/mailer';
import type { MediaStorage } from '#adapters/media-storage';
import type { PushSender } from '#adapters/push-sender';
import type { Config } from '#config';
import type { RateLimiter } from '#http/rate-limits';

/** What an entry point hands to `createServer`. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  /** Null when the school hosts no push gateway. */
  pushSender: PushSender | null;
}

/** The first argument of every service function and job. */
export interface AppContext extends Dependencies {
  database: Database;
  rateLimiter: RateLimiter;
  /** The last step of each transaction that `runInTransaction` opens; it gets the operation's result. */
  beforeCommit?: (transaction: Database, result: unknown) => Promise<void>;
}

export interface Viewer {
  id: string;
  sessionId: string;
  fullName: string;
  gradYear: number | null;
  role: UserRole;
  status: UserStatus;
}

/** The context of an authenticated request. */
export interface ViewerContext extends AppContext {
  viewer: Viewer;
  idempotency?: { route: string; key: string };
}

/** Runs `operation` with a context whose `database` is a transaction, joining an open one. */
export function runInTransaction<
  Context extends Pick<AppContext, 'database' | 'beforeCommit'>,
  Result,
>(context: Context, operation: (context: Context) => Promise<Result>): Promise<Result> {
  if (context.database.isTransaction) return operation(context);
  return context.database.transaction().execute(async (database) => {
    const result = await operation({ ...context, database });
    await context.beforeCommit?.(database, result);
    return result;
  });
}
