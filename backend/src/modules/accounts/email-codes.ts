import { randomInt, randomUUID } from 'node:crypto';

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  MAX_EMAIL_CODE_ATTEMPTS,
} from '@reencuentro/contracts/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInDay } from 'date-fns/constants';

import type { EmailCodePurpose } from '#adapters/database/schema.generated';
import { enqueueJob, type Job } from '#adapters/job-queue';
import { computeSignature } from '#adapters/signing';
import { type AppContext, runInTransaction } from '#context';
import { createFieldError } from '#http/api-error';
import { sendMail } from '#modules/notifications/mail';

const MAX_CODES_PER_DAY = 5;

const mailTexts: Record<EmailCodePurpose, { subject: string; instruction: string }> = {
  password_reset: {
    subject: 'Código para restablecer tu contraseña',
    instruction: 'Escribe este código en Reencuentro para elegir una contraseña nueva:',
  },
  email_confirmation: {
    subject: 'Código para confirmar tu correo',
    instruction: 'Escribe este código en Reencuentro para confirmar tu correo:',
  },
};

function hashCode({ config }: AppContext, requestId: string, code: string): string {
  return computeSignature(config.SIGNING_SECRET, 'email-code', requestId, code);
}

// The job generates the code, so that its plain text is stored nowhere, not even in the queue.
export const sendEmailCodeJob: Job<{ requestId: string }> = {
  name: 'send_email_code',
  async run(context, { requestId }) {
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    const request = await context.database
      .updateTable('emailCodes')
      .from('users')
      .set({
        codeHash: hashCode(context, requestId, code),
        expiresAt: addMinutes(context.clock.now(), EMAIL_CODE_LIFETIME_MINUTES),
      })
      .whereRef('users.id', '=', 'emailCodes.userId')
      .where('requestId', '=', requestId)
      .returning(['emailCodes.email', 'emailCodes.purpose', 'users.fullName'])
      .executeTakeFirst();
    // A newer request has replaced this one.
    if (!request) return;
    const { subject, instruction } = mailTexts[request.purpose];
    const expiry = `Vence en ${EMAIL_CODE_LIFETIME_MINUTES} minutos. Si no lo pediste, ignora este mensaje.`;
    await sendMail(context, request, { subject, paragraphs: [instruction, code, expiry] });
  },
};

interface CodeOwner {
  /** Undefined for an unknown address, which must get the same responses as a known one. */
  userId: string | undefined;
  purpose: EmailCodePurpose;
}

/** Replaces the user's code for `purpose` and queues its delivery to `email`. */
export async function requestEmailCode(
  context: AppContext,
  { userId, purpose }: CodeOwner,
  email: string,
): Promise<void> {
  const limit = {
    name: `${purpose}_codes`,
    maxCount: MAX_CODES_PER_DAY,
    windowSeconds: secondsInDay,
  };
  await context.rateLimiter.consume(limit, email);
  if (!userId) return;
  const request = {
    requestId: randomUUID(),
    email,
    codeHash: null,
    expiresAt: null,
    attemptCount: 0,
  };
  await runInTransaction(context, async (context) => {
    await context.database
      .insertInto('emailCodes')
      .values({ userId, purpose, ...request })
      .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(request))
      .execute();
    await enqueueJob(context, sendEmailCodeJob, { requestId: request.requestId });
  });
}

/** Spends one attempt. A correct code is deleted in the transaction that runs `applyChange`. */
export async function redeemEmailCode<Context extends AppContext>(
  context: Context,
  { userId, purpose }: CodeOwner,
  code: string,
  applyChange: (context: Context, request: { userId: string; email: string }) => Promise<unknown>,
): Promise<void> {
  const isRedeemed =
    userId !== undefined &&
    (await runInTransaction(context, async (context) => {
      // The row lock of this update serializes concurrent attempts.
      const request = await context.database
        .updateTable('emailCodes')
        .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
        .where('userId', '=', userId)
        .where('purpose', '=', purpose)
        .where('attemptCount', '<', MAX_EMAIL_CODE_ATTEMPTS)
        .where('expiresAt', '>', context.clock.now().toISOString())
        .returning(['userId', 'requestId', 'codeHash', 'email'])
        .executeTakeFirst();
      if (!request || request.codeHash !== hashCode(context, request.requestId, code)) return false;
      await context.database
        .deleteFrom('emailCodes')
        .where('requestId', '=', request.requestId)
        .execute();
      await applyChange(context, request);
      return true;
    }));
  // Thrown after the commit, so that the failed attempt is counted.
  if (!isRedeemed) throw createFieldError('invalid_code', 'code', 'is wrong, expired or used up');
}
