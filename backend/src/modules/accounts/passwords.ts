import { hash, verify } from '@node-rs/argon2';
import type { Login, PasswordChange, ResetConfirmation } from '@reencuentro/contracts/accounts';

import { type AppContext, runInTransaction, type ViewerContext } from '#context';
import { createFieldError } from '#http/api-error';
import type { RateLimit } from '#http/rate-limits';

import { redeemEmailCode, requestEmailCode } from './email-codes';
import { findUserIdByEmail, selectUsers, updateUser, type UserRow } from './queries';
import { deleteSessions } from './sessions';

const FAILED_LOGIN_LIMIT: RateLimit = {
  name: 'failed_logins',
  maxCount: 10,
  windowSeconds: 15 * 60,
};

/** Argon2id with the library's defaults. NFKC makes an accent match however a keyboard encodes it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

async function findUserByPassword(
  context: AppContext,
  { email, password }: Login,
): Promise<UserRow | undefined> {
  await context.rateLimiter.consume(FAILED_LOGIN_LIMIT, email);
  const row = await selectUsers(context.database)
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!row) {
    // Takes as long as a verification, so that timing does not reveal which addresses exist.
    await hashPassword(password);
    return undefined;
  }
  const { passwordHash, ...user } = row;
  if (!(await verify(passwordHash, password.normalize('NFKC')))) return undefined;
  await context.rateLimiter.reset(FAILED_LOGIN_LIMIT, email);
  return user;
}

/** Returns the account, in any status, that `login` identifies. */
export async function authenticateUser(context: AppContext, login: Login): Promise<UserRow> {
  const user = await findUserByPassword(context, login);
  if (!user) throw createFieldError('invalid_credentials', 'password', 'or email is wrong');
  return user;
}

/** Re-authenticates within a session; a failure is a 400 on `fieldName`, which does not sign out. */
export async function verifyCurrentPassword(
  context: ViewerContext,
  fieldName: string,
  password: string,
): Promise<void> {
  const { email } = await context.database
    .selectFrom('users')
    .select('email')
    .where('id', '=', context.viewer.id)
    .executeTakeFirstOrThrow();
  if (!(await findUserByPassword(context, { email, password }))) {
    throw createFieldError('wrong_password', fieldName, 'is wrong');
  }
}

export async function changePassword(
  context: ViewerContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await verifyCurrentPassword(context, 'currentPassword', currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(context, async (context) => {
    await updateUser(context.database, context.viewer.id, { passwordHash });
    await deleteSessions(context, context.viewer.id, context.viewer.sessionId);
  });
}

async function findResetCodeOwner({ database }: AppContext, email: string) {
  return { userId: await findUserIdByEmail(database, email), purpose: 'password_reset' as const };
}

export async function requestPasswordReset(context: AppContext, email: string): Promise<void> {
  await requestEmailCode(context, await findResetCodeOwner(context, email), email);
}

export async function confirmPasswordReset(
  context: AppContext,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  const owner = await findResetCodeOwner(context, email);
  await redeemEmailCode(context, owner, code, async (context, { userId }) => {
    await updateUser(context.database, userId, { passwordHash: await hashPassword(password) });
    await deleteSessions(context, userId);
  });
  await context.rateLimiter.reset(FAILED_LOGIN_LIMIT, email);
}
