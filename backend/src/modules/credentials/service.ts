import { randomInt } from 'node:crypto';

import {
  type Credential,
  CREDENTIAL_CODE_ALPHABET,
  CREDENTIAL_CODE_GRACE_MS,
  CREDENTIAL_CODE_LENGTH,
  CREDENTIAL_CODE_LIFETIME_MS,
  type LiveCode,
} from '@reencuentro/contracts/credentials';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { NotNull } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { acquireTransactionLock } from '#adapters/database/locks';
import type { Job } from '#adapters/job-queue';
import { type AppContext, runInTransaction, type ViewerContext } from '#context';
import { requireFound } from '#http/api-error';
import { addPhotoUrl } from '#modules/members/summary';

/** The members who hold a valid credential. Staff without a class year have none. */
function selectHolders(database: Database) {
  return database
    .selectFrom('users')
    .select(['id', 'fullName as name', 'gradYear', 'memberNumber', 'photoKey'])
    .where('status', '=', 'approved')
    .where('gradYear', 'is not', null)
    .where('memberNumber', 'is not', null)
    .$narrowType<{ gradYear: NotNull; memberNumber: NotNull }>();
}

export async function getCredential(context: ViewerContext): Promise<Credential> {
  const { database, viewer, clock } = context;
  const holder = await selectHolders(database).where('id', '=', viewer.id).executeTakeFirst();
  return {
    ...addPhotoUrl(context, requireFound(holder, 'credential of user', viewer.id)),
    valid: true,
    checkedAt: clock.now().toISOString(),
  };
}

function generateCode(): string {
  return Array.from({ length: CREDENTIAL_CODE_LENGTH }, () =>
    CREDENTIAL_CODE_ALPHABET.charAt(randomInt(CREDENTIAL_CODE_ALPHABET.length)),
  ).join('');
}

/** Returns the viewer's current code, the same on all their devices, or issues the next one. */
export function getLiveCode(context: ViewerContext): Promise<LiveCode> {
  return runInTransaction(context, async (context) => {
    const { database, viewer, clock } = context;
    await getCredential(context);
    await acquireTransactionLock(database, `credential:${viewer.id}`);
    const now = clock.now();
    let liveCode = await database
      .selectFrom('credentialCodes')
      .select(['code', 'expiresAt'])
      .where('userId', '=', viewer.id)
      .where('expiresAt', '>', now.toISOString())
      .executeTakeFirst();
    liveCode ??= await database
      .insertInto('credentialCodes')
      .values({
        code: generateCode(),
        userId: viewer.id,
        expiresAt: addMilliseconds(now, CREDENTIAL_CODE_LIFETIME_MS),
      })
      .returning(['code', 'expiresAt'])
      .executeTakeFirstOrThrow();
    return { ...liveCode, remainingMs: Date.parse(liveCode.expiresAt) - now.getTime() };
  });
}

/** A code whose `expiresAt` is not after this instant no longer verifies. */
function getExpiryCutoff({ clock }: AppContext): string {
  return addMilliseconds(clock.now(), -CREDENTIAL_CODE_GRACE_MS).toISOString();
}

/** The approved member whose code is valid now. `code` is the output of `credentialCodeSchema`. */
export function findHolderByCode(context: AppContext, code: string) {
  return selectHolders(context.database)
    .innerJoin('credentialCodes', 'credentialCodes.userId', 'users.id')
    .where('code', '=', code)
    .where('expiresAt', '>', getExpiryCutoff(context))
    .executeTakeFirst();
}

export const deleteExpiredCodesJob: Job = {
  name: 'delete_expired_credential_codes',
  schedule: '29 * * * *',
  async run(context) {
    await context.database
      .deleteFrom('credentialCodes')
      .where('expiresAt', '<=', getExpiryCutoff(context))
      .execute();
  },
};
