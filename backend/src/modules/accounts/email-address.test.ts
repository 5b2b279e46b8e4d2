import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { receiveEmailCode } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

function requestChange(account, email, currentPassword = account.password) {
  return account.request('POST', '/me/email/change-request', { email, currentPassword });
}

test('an applicant confirms the address with a single-use code', async ({ server }) => {
  const applicant = await createApplicant(server);
  await applicant.call('POST', '/me/email/confirm-request');
  const code = await receiveEmailCode(server, applicant.email);
  expect((await applicant.call('GET', '/me')).isEmailConfirmed).toBe(false);
  expect((await applicant.call('POST', '/me/email/confirm', { code })).isEmailConfirmed).toBe(true);
  expect((await applicant.request('POST', '/me/email/confirm', { code })).status).toBe(400);
});

test('a change needs the password and the code, and voids reset codes', async ({ server }) => {
  const member = await createApprovedMember(server);
  const email = 'nueva@example.com';
  const signIn = (email) =>
    server.anonymous.request('POST', '/auth/login', { email, password: member.password });
  await server.anonymous.call('POST', '/auth/reset-request', { email: member.email });
  const resetCode = await receiveEmailCode(server, member.email);

  expect((await requestChange(member, email, 'incorrecta')).body.code).toBe('wrong_password');
  await requestChange(member, 'Nueva@Example.com ');
  expect((await signIn(email)).status).toBe(401);
  await member.call('POST', '/me/email/confirm', { code: await receiveEmailCode(server, email) });

  for (const address of [member.email, email]) {
    const reset = { email: address, code: resetCode, password: 'otra contraseña' };
    expect((await server.anonymous.request('POST', '/auth/reset-confirm', reset)).status).toBe(400);
  }
  expect((await signIn(email)).status).toBe(200);
  expect((await signIn(member.email)).status).toBe(401);
});

test('an address that is taken before or after the request returns 409', async ({ server }) => {
  const member = await createApprovedMember(server);
  const email = 'disputada@example.com';
  await requestChange(member, email);
  const code = await receiveEmailCode(server, email);
  await createAdministrator(server, { email });
  expect((await member.request('POST', '/me/email/confirm', { code })).body.code).toBe(
    'email_taken',
  );
  expect((await requestChange(member, email)).status).toBe(409);
});

test('an account can request five changes a day', async ({ server }) => {
  const member = await createApprovedMember(server);
  const statuses = [];
  for (let index = 0; index < 6; index += 1)
    statuses.push((await requestChange(member, `destino${index}@example.com`)).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});
