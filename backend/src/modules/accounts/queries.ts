import type { User } from '@reencuentro/contracts/users';
import type { Insertable, Updateable } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { isConstraintViolation } from '#adapters/database/errors';
import type { Users } from '#adapters/database/schema.generated';
import { runInTransaction } from '#context';
import { createFieldError, requireFound } from '#http/api-error';
import { buildSearchColumns, SEARCHED_FIELDS } from '#modules/members/search-document';

export type UserRow = Omit<User, 'photoUrl'>;

export const userColumns = [
  'users.id',
  'users.email',
  'users.fullName',
  'users.gradYear',
  'users.country',
  'users.city',
  'users.studentId',
  'users.photoKey',
  'users.company',
  'users.career',
  'users.jobTitle',
  'users.bio',
  'users.nickname',
  'users.nameAtSchool',
  'users.phone',
  'users.sharesEmail',
  'users.sharesPhone',
  'users.status',
  'users.role',
  'users.rejectReason',
  'users.suspendReason',
  'users.memberNumber',
  'users.requestedFullName',
  'users.requestedGradYear',
  'users.version',
  'users.createdAt',
] as const;

export function selectUsers(database: Database) {
  return database.selectFrom('users').select(userColumns);
}

/** Reads an account and locks it until the transaction ends. */
export async function lockUser(transaction: Database, id: string): Promise<UserRow> {
  const user = await selectUsers(transaction)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(user, 'user', id);
}

export async function insertUser(database: Database, values: Insertable<Users>): Promise<UserRow> {
  try {
    return await database
      .insertInto('users')
      .values({ ...values, ...buildSearchColumns(values) })
      .returning(userColumns)
      .executeTakeFirstOrThrow();
  } catch (error) {
    if (!isConstraintViolation(error, 'users_email_key')) throw error;
    throw createFieldError('email_taken', 'email', 'is already registered');
  }
}

export function updateUser(
  database: Database,
  id: string,
  values: Updateable<Users>,
): Promise<UserRow> {
  return runInTransaction({ database }, async ({ database }) => {
    const update = database.updateTable('users').where('id', '=', id);
    const user = await update.set(values).returning(userColumns).executeTakeFirstOrThrow();
    if (SEARCHED_FIELDS.some((field) => values[field] !== undefined)) {
      await update.set(buildSearchColumns(user)).execute();
    }
    return user;
  });
}
