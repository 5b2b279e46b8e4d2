import type { Login } from '@reencuentro/contracts/accounts';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { enqueueJob, type Job } from '#adapters/job-queue';
import { type AppContext, runInTransaction } from '#context';
import { authenticateUser } from '#modules/accounts/passwords';
import { markUserDeleted, selectUsers } from '#modules/accounts/queries';
import { assertNotLastAdmin } from '#modules/admin-users/service';
import * as posts from '#modules/posts/user-data';

// The cascade locks rows of many tables, in no order that all writers could share. It waits less than
// PostgreSQL's deadlock_timeout (1 s), so in a cycle the job is retried and the other write succeeds.
const LOCK_TIMEOUT_MS = 250;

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

/** Foreign keys and triggers remove the remaining rows, correct the counters and queue the files' removal. */
async function deleteUser(transaction: Database, id: string): Promise<void> {
  await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(transaction);
  await deletePersonalNotifications(transaction, id);
  await transaction.deleteFrom('users').where('id', '=', id).execute();
}

export const deleteUserDataJob: Job<{ userId: string }> = {
  name: 'delete_user_data',
  isBulk: true,
  async run(context, { userId }) {
    const { hasMore } = await posts.deleteUserData(context.database, userId);
    if (hasMore) return enqueueJob(context, deleteUserDataJob, { userId });
    await runInTransaction(context, ({ database }) => deleteUser(database, userId));
  },
};

/** The account disappears at once; a job removes its data. */
export async function deleteAccount(context: AppContext, login: Login): Promise<void> {
  const { id } = await authenticateUser(context, login);
  await runInTransaction(context, async ({ database }) => {
    const user = await selectUsers(database).where('id', '=', id).forUpdate().executeTakeFirst();
    // A concurrent request has deleted the account.
    if (!user) return;
    await assertNotLastAdmin(database, user);
    await markUserDeleted(database, id);
    await enqueueJob({ database }, deleteUserDataJob, { userId: id });
  });
}
