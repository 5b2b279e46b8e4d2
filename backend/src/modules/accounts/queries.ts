import type { User, UserStatus } from '@reencuentro/contracts/users';
import { type Insertable, sql, type Updateable } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { isConstraintViolation } from '#adapters/database/errors';
import type { Users } from '#adapters/database/schema.generated';
import { runInTransaction } from '#context';
import { type ApiError, createFieldError, requireFound } from '#http/api-error';
import { buildSearchColumns, SEARCHED_FIELDS } from '#modules/members/search-document';

export type UserRow = Omit<User, 'photoUrl'>;

export const DELETED_ACCOUNT_NAME = 'Cuenta eliminada';

const userColumns = [
  'users.id',
  'users.email',
  'users.isEmailConfirmed',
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

/** The `users` row is a member whose new name or class year waits for an administrator. */
export const hasChangeRequest = sql<boolean>`(users.status = 'approved'
  and (users.requested_full_name is not null or users.requested_grad_year is not null))`;

export function countWaitingReviews(database: Database) {
  return database
    .selectFrom('users')
    .select((eb) => [
      eb.fn.countAll<number>().filterWhere('status', '=', 'pending').as('pendingCount'),
      eb.fn.countAll<number>().filterWhere(hasChangeRequest).as('changeRequestCount'),
    ])
    .where((eb) => eb.or([eb('status', '=', 'pending'), hasChangeRequest]))
    .executeTakeFirstOrThrow();
}

export function selectUsers(database: Database) {
  return database
    .selectFrom('users')
    .select(userColumns)
    .where('users.status', '!=', 'deleted')
    .$narrowType<{ status: UserStatus }>();
}

/** Reads an account and locks it until the transaction ends. */
export async function lockUser(transaction: Database, id: string): Promise<UserRow> {
  const user = await selectUsers(transaction)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(user, 'user', id);
}

export function createEmailTakenError(): ApiError {
  return createFieldError('email_taken', 'email', 'is already registered');
}

function convertEmailConflict(error: unknown): never {
  throw isConstraintViolation(error, 'users_email_key') ? createEmailTakenError() : error;
}

export async function findUserIdByEmail(
  database: Database,
  email: string,
): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.id;
}

export function insertUser(database: Database, values: Insertable<Users>): Promise<UserRow> {
  return database
    .insertInto('users')
    .values({ ...values, ...buildSearchColumns(values) })
    .returning(userColumns)
    .$narrowType<{ status: UserStatus }>()
    .executeTakeFirstOrThrow()
    .catch(convertEmailConflict);
}

export function updateUser(
  database: Database,
  id: string,
  values: Updateable<Users>,
): Promise<UserRow> {
  return runInTransaction({ database }, async ({ database }) => {
    const update = database.updateTable('users').where('id', '=', id);
    const user = await update
      .set(values)
      .returning(userColumns)
      .$narrowType<{ status: UserStatus }>()
      .executeTakeFirstOrThrow()
      .catch(convertEmailConflict);
    if (SEARCHED_FIELDS.some((field) => values[field] !== undefined)) {
      await update.set(buildSearchColumns(user)).execute();
    }
    return user;
  });
}

/** Frees the address, and removes the name and photo from the office's lists. */
export async function markUserDeleted(database: Database, id: string): Promise<void> {
  await updateUser(database, id, {
    status: 'deleted',
    // Unique, and not an address that anyone could have registered.
    email: id,
    fullName: DELETED_ACCOUNT_NAME,
    photoKey: null,
    rejectReason: null,
  });
}
