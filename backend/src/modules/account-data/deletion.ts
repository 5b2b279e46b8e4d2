import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { Login } from '@reencuentro/contracts/accounts';
import { sql } from 'kysely';
import pg from 'pg';

import type { Database } from '#adapters/database/connection';
import { acquireTransactionLock } from '#adapters/database/locks';
import type { AppContext } from '#context';
import { ApiError } from '#http/api-error';
import { authenticateUser } from '#modules/accounts/passwords';
import { selectUsers } from '#modules/accounts/queries';
import { assertNotLastAdmin } from '#modules/admin-users/service';
import { lockUserData } from '#modules/posts/user-data';

// The cascade touches rows of every table, in no order that all writers could share. It waits far
// less than PostgreSQL's deadlock_timeout (1 s), so in a cycle it retries and the other write succeeds.
const LOCK_TIMEOUT_MS = 100;
const RETRY_TIMEOUT_MS = 10_000;
// lock_not_available and deadlock_detected.
const LOCK_CONFLICT_CODES = ['55P03', '40P01'];

/** The cascade removes a recipient but keeps the text, which here nobody else received. */
async function deletePersonalNotifications(transaction: Database, userId: string): Promise<void> {
  await sql`delete from notifications where id = any(array(
    select notification_id from notification_recipients as own
    where user_id = ${userId} and (
      select true from notification_recipients
      where notification_id = own.notification_id and user_id <> own.user_id
      order by user_id limit 1
    ) is null
  ))`.execute(transaction);
}

/** Foreign keys and triggers remove the user's rows, correct the counters and queue the files' removal. */
async function deleteUser(transaction: Database, id: string): Promise<void> {
  await acquireTransactionLock(transaction, 'account_deletion');
  await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(transaction);
  const user = await selectUsers(transaction).where('id', '=', id).forUpdate().executeTakeFirst();
  // A concurrent request has deleted the account.
  if (!user) return;
  await assertNotLastAdmin(transaction, user);
  await lockUserData(transaction, id);
  await deletePersonalNotifications(transaction, id);
  await transaction.deleteFrom('users').where('id', '=', id).execute();
}

export async function deleteAccount(context: AppContext, login: Login): Promise<void> {
  const { id } = await authenticateUser(context, login);
  const timeout = AbortSignal.timeout(RETRY_TIMEOUT_MS);
  while (!timeout.aborted) {
    try {
      return await context.database
        .transaction()
        .execute((transaction) => deleteUser(transaction, id));
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && LOCK_CONFLICT_CODES.includes(error.code ?? '')))
        throw error;
      await setTimeout(randomInt(LOCK_TIMEOUT_MS));
    }
  }
  throw new ApiError(
    'service_unavailable',
    `rows of user ${id} stayed locked for ${RETRY_TIMEOUT_MS} ms`,
  );
}
