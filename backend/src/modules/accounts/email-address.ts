import type { EmailChange } from '@reencuentro/contracts/accounts';
import type { User } from '@reencuentro/contracts/users';
import { secondsInDay } from 'date-fns/constants';

import type { ViewerContext } from '#context';
import type { RateLimit } from '#http/rate-limits';

import { redeemEmailCode, requestEmailCode } from './email-codes';
import { verifyCurrentPassword } from './passwords';
import { createEmailTakenError, findUserIdByEmail, lockUser, updateUser } from './queries';
import { getOwnAccount } from './service';

// The limit on codes is per recipient, and would let one account mail any number of addresses.
const EMAIL_CHANGE_LIMIT: RateLimit = {
  name: 'email_changes',
  maxCount: 5,
  windowSeconds: secondsInDay,
};

function getCodeOwner({ viewer }: ViewerContext) {
  return { userId: viewer.id, purpose: 'email_confirmation' as const };
}

export async function requestEmailConfirmation(context: ViewerContext): Promise<void> {
  const { email } = await getOwnAccount(context);
  await requestEmailCode(context, getCodeOwner(context), email);
}

export async function requestEmailChange(
  context: ViewerContext,
  { email, currentPassword }: EmailChange,
): Promise<void> {
  await verifyCurrentPassword(context, 'currentPassword', currentPassword);
  await context.rateLimiter.consume(EMAIL_CHANGE_LIMIT, context.viewer.id);
  const ownerId = await findUserIdByEmail(context.database, email);
  if (ownerId && ownerId !== context.viewer.id) throw createEmailTakenError();
  await requestEmailCode(context, getCodeOwner(context), email);
}

export async function confirmEmail(context: ViewerContext, code: string): Promise<User> {
  await redeemEmailCode(
    context,
    getCodeOwner(context),
    code,
    async ({ database }, { userId, email }) => {
      // Whoever reads the previous mailbox must not be able to reset the password.
      await database
        .deleteFrom('emailCodes')
        .where('userId', '=', userId)
        .where('email', '!=', email)
        .execute();
      const user = await lockUser(database, userId);
      if (user.email === email && user.isEmailConfirmed) return;
      // A confirmed address takes part in matching, so a review in progress is outdated.
      await updateUser(database, userId, {
        email,
        isEmailConfirmed: true,
        version: user.version + 1,
      });
    },
  );
  return getOwnAccount(context);
}
