import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

import { createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { receiveEmailCode } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { afterAll, expect, vi } from 'vitest';

const randomInt = vi.spyOn(crypto, 'randomInt');
syncBuiltinESMExports();
afterAll(() => {
  randomInt.mockRestore();
  syncBuiltinESMExports();
});

const NEW_PASSWORD = 'contraseña nueva';

async function startReset(server, codeValue = 4217, existingMember = undefined) {
  const member = existingMember ?? (await createApprovedMember(server));
  server.clock.setTime(new Date());
  randomInt.mockReturnValueOnce(codeValue);
  await server.anonymous.call('POST', '/auth/reset-request', { email: member.email });
  return {
    member,
    code: await receiveEmailCode(server, member.email),
    async submitCode(code) {
      const body = { email: member.email, code, password: NEW_PASSWORD };
      return (await server.anonymous.request('POST', '/auth/reset-confirm', body)).status;
    },
  };
}

function signIn(server, { email }, password) {
  return server.anonymous.request('POST', '/auth/login', { email, password });
}

test('code 004217 works once, after four wrong attempts, at 14:59', async ({ server }) => {
  const { member, code, submitCode } = await startReset(server);
  expect(code).toBe('004217');
  for (let attempt = 0; attempt < 4; attempt += 1) expect(await submitCode('111111')).toBe(400);
  server.clock.advanceTime(899_000);

  expect(await submitCode(code)).toBe(204);
  expect(await submitCode(code)).toBe(400);
  expect((await member.request('GET', '/me')).status).toBe(401);
  expect((await signIn(server, member, member.password)).status).toBe(401);
  expect((await signIn(server, member, NEW_PASSWORD.normalize('NFD'))).status).toBe(200);
});

test('a code is refused after five concurrent wrong attempts', async ({ server }) => {
  const { code, submitCode } = await startReset(server);
  await Promise.all(Array.from({ length: 5 }, () => submitCode('111111')));
  expect(await submitCode(code)).toBe(400);
});

test('a code is refused at 15:01', async ({ server }) => {
  const { code, submitCode } = await startReset(server);
  server.clock.advanceTime(901_000);
  expect(await submitCode(code)).toBe(400);
});

test('a new code replaces the old one', async ({ server }) => {
  const first = await startReset(server, 1);
  const second = await startReset(server, 2, first.member);
  expect(await second.submitCode(first.code)).toBe(400);
  expect(await second.submitCode(second.code)).toBe(204);
});

test('known and unknown addresses get five reset requests a day and the same responses', async ({
  server,
}) => {
  const member = await createApprovedMember(server);
  for (const email of [member.email, 'unknown@example.com']) {
    const statuses = [];
    for (let count = 0; count < 6; count += 1) {
      statuses.push(
        (await server.anonymous.request('POST', '/auth/reset-request', { email })).status,
      );
    }
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  }
});

test('POST /me/password checks the current password and ends the other sessions', async ({
  server,
}) => {
  const member = await createApprovedMember(server);
  const otherDevice = new ApiClient(
    server.url,
    (await signIn(server, member, member.password)).body.token,
  );

  const refusal = await member.request('POST', '/me/password', {
    currentPassword: 'x',
    newPassword: NEW_PASSWORD,
  });
  expect(refusal).toMatchObject({ status: 400, body: { code: 'wrong_password' } });

  await member.call('POST', '/me/password', {
    currentPassword: member.password,
    newPassword: NEW_PASSWORD,
  });
  expect((await member.request('GET', '/me')).status).toBe(200);
  expect((await otherDevice.request('GET', '/me')).status).toBe(401);
  expect((await signIn(server, member, NEW_PASSWORD)).status).toBe(200);
});
