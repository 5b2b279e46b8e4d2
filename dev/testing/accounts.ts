import { randomBytes } from 'node:crypto';

import { runInTransaction } from '@reencuentro/backend/context';
import { hashPassword } from '@reencuentro/backend/modules/accounts/passwords';
import { insertUser, type UserRow } from '@reencuentro/backend/modules/accounts/queries';
import { createSession } from '@reencuentro/backend/modules/accounts/sessions';
import { approveApplicant } from '@reencuentro/backend/modules/admin-users/service';

import { ApiClient } from './api-client';
import type { TestServer } from './test-server';
import { discardTransactionJobs } from '../backend/jobs';

/** An account together with an API client that is signed in to it. */
export type TestAccount = ApiClient & UserRow & { password: string; token: string };

type AccountFields = Partial<UserRow>;

const password = randomBytes(12).toString('base64url');
let passwordHash: Promise<string> | undefined;

async function createAccount(
  server: TestServer,
  fields: AccountFields,
  isApproved: boolean,
): Promise<TestAccount> {
  passwordHash ??= hashPassword(password);
  const values = {
    email: `${randomBytes(6).toString('hex')}@example.com`,
    fullName: 'Ana Pérez',
    gradYear: 2005,
    country: 'CL',
    city: 'Santiago',
    createdAt: server.clock.now(),
    passwordHash: await passwordHash,
    ...fields,
  };
  return runInTransaction(server.context, async (context) => {
    const applicant = await insertUser(context.database, values);
    const user = isApproved ? await approveApplicant(context, applicant.id) : applicant;
    // The approval is listed among the account's notifications, but sends no mail or push.
    await discardTransactionJobs(context.database);
    const { token } = await createSession(context, user);
    return Object.assign(new ApiClient(server.url, token), user, { password, token });
  });
}

export function createApplicant(
  server: TestServer,
  fields: AccountFields = {},
): Promise<TestAccount> {
  return createAccount(server, fields, false);
}

export function createApprovedMember(
  server: TestServer,
  fields: AccountFields = {},
): Promise<TestAccount> {
  return createAccount(server, fields, true);
}

export function createAdministrator(
  server: TestServer,
  fields: AccountFields = {},
): Promise<TestAccount> {
  return createAccount(
    server,
    { fullName: 'Carmen Vidal', gradYear: null, role: 'admin', ...fields },
    true,
  );
}

export async function connectMembers(sender: TestAccount, recipient: TestAccount): Promise<void> {
  const { id } = await sender.call('POST', '/connections', { toId: recipient.id });
  await recipient.call('POST', `/connections/${id}/accept`);
}
