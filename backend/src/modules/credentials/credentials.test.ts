import {
  buildVerificationUrl,
  CREDENTIAL_CODE_ALPHABET,
  CREDENTIAL_CODE_LENGTH,
  credentialCodeSchema,
} from '@reencuentro/contracts/credentials';
import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { test } from '@reencuentro/dev/testing/vitest';
import fc from 'fast-check';
import { expect } from 'vitest';

import { deleteExpiredCodesJob, findHolderByCode } from './service';

function getLiveCode(member) {
  return member.call('GET', '/me/credential/code');
}

function verifyCode(server, code) {
  return server.anonymous.call('POST', '/credentials/verify', { code });
}

async function createMemberWithPhoto(server, fields) {
  const member = await createApprovedMember(server, fields);
  await member.call('PATCH', '/me', { photoKey: (await uploadMedia(member)).key });
  return member;
}

test('a code has at least 40 bits, and case, spaces and its URL do not change it', () => {
  expect(Math.log2(CREDENTIAL_CODE_ALPHABET.length) * CREDENTIAL_CODE_LENGTH).toBeGreaterThan(40);
  expect(CREDENTIAL_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
  const codes = fc.stringMatching(
    new RegExp(`^[${CREDENTIAL_CODE_ALPHABET}]{${CREDENTIAL_CODE_LENGTH}}$`),
  );
  const property = fc.property(
    codes,
    fc.constantFrom('', ' ', '-', '\u00a0'),
    (code, separator) => {
      const url = buildVerificationUrl('https://verify.example', code);
      for (const text of [[...code.toLowerCase()].join(separator), url, `${url}/?source=qr`]) {
        expect(credentialCodeSchema.parse(text)).toBe(code);
      }
    },
  );
  fc.assert(property, { seed: 4 });
});

test('the credential shows the verified name and year, and staff have none', async ({ server }) => {
  server.clock.setTime('2027-03-01T10:00:00Z');
  const member = await createApprovedMember(server);
  await member.call('PATCH', '/me', { fullName: 'Otra Persona', gradYear: 1990 });
  expect(await member.call('GET', '/me/credential')).toMatchObject({
    name: 'Ana Pérez',
    gradYear: 2005,
    memberNumber: member.memberNumber,
    photoUrl: null,
    valid: true,
    checkedAt: '2027-03-01T10:00:00.000Z',
  });

  const administrator = await createAdministrator(server);
  for (const path of ['/me/credential', '/me/credential/code']) {
    expect((await administrator.request('GET', path)).status).toBe(404);
  }
});

test('a code lasts 30 seconds and verifies, with its photo, for 60 more', async ({ server }) => {
  server.clock.setTime('2027-03-01T10:00:00Z');
  const member = await createMemberWithPhoto(server);
  const [{ code, ...expiry }, concurrent] = await Promise.all([
    getLiveCode(member),
    getLiveCode(member),
  ]);
  expect(concurrent.code).toBe(code);
  expect(expiry).toEqual({ expiresAt: '2027-03-01T10:00:30.000Z', remainingMs: 30_000 });

  server.clock.advanceTime(29_999);
  expect(await getLiveCode(member)).toMatchObject({ code, remainingMs: 1 });
  server.clock.advanceTime(1);
  const nextCode = (await getLiveCode(member)).code;
  expect(nextCode).not.toBe(code);

  server.clock.advanceTime(59_999);
  const { photoUrl, ...result } = await verifyCode(server, code.toLowerCase());
  expect(result).toEqual({
    valid: true,
    name: 'Ana Pérez',
    gradYear: 2005,
    memberNumber: member.memberNumber,
  });
  expect(photoUrl).not.toContain(member.id);
  expect(Object.fromEntries((await fetch(photoUrl)).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });

  server.clock.advanceTime(1);
  expect(await verifyCode(server, code)).toEqual({ valid: false });
  expect((await fetch(photoUrl)).status).toBe(404);

  await deleteExpiredCodesJob.run(server.context);
  const storedCodes = server.database
    .selectFrom('credentialCodes')
    .select('code')
    .where('userId', '=', member.id);
  expect(await storedCodes.execute()).toEqual([{ code: nextCode }]);
});

test("a suspended member's code fails at once", async ({ server }) => {
  const member = await createMemberWithPhoto(server);
  const { code } = await getLiveCode(member);
  const { photoUrl } = await verifyCode(server, code);
  expect(await findHolderByCode(server.context, code)).toMatchObject({ id: member.id });

  const administrator = await createAdministrator(server);
  await administrator.call('POST', `/admin/users/${member.id}/suspend`, { reason: 'Abuso' });
  expect(await verifyCode(server, code)).toEqual({ valid: false });
  expect(await findHolderByCode(server.context, code)).toBeUndefined();
  expect((await fetch(photoUrl)).status).toBe(404);
});

test('the verification page is small, escaped, and neither cached, indexed nor logged', async ({
  server,
}) => {
  const member = await createMemberWithPhoto(server, { fullName: 'Ana "<b>Pérez</b>' });
  const { code } = await getLiveCode(member);
  for (const path of [`/verify/${code}`, `/verify?code=+${code.toLowerCase()}`]) {
    const response = await fetch(`${server.url}${path}`);
    const page = await response.text();
    expect(page).toContain('Credencial válida');
    expect(page).toContain('Ana &quot;&lt;b&gt;Pérez');
    for (const text of ['<b>', member.email, member.id]) expect(page).not.toContain(text);
    expect(Buffer.byteLength(page)).toBeLessThan(20_000);
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(response.headers.get('x-robots-tag')).toBe('noindex');
  }
  expect(server.logLines.join()).not.toContain(code);

  for (const path of ['/verify/%00', `/verify/${'A'.repeat(3000)}`, '/verify?code=a&code=b']) {
    expect(await (await fetch(`${server.url}${path}`)).text()).toContain('Credencial no válida');
  }
});

test('only failures count towards the limit, which covers every public route', async ({
  startServer,
}) => {
  const server = await startServer();
  const { code } = await getLiveCode(await createApprovedMember(server));
  for (let attempt = 0; attempt < 30; attempt += 1) {
    expect((await verifyCode(server, code)).valid).toBe(true);
    expect((await verifyCode(server, 'AAA AAA AAA')).valid).toBe(false);
  }
  expect((await server.anonymous.request('POST', '/credentials/verify', { code })).status).toBe(
    429,
  );
  expect((await server.anonymous.request('GET', `/credentials/${code}/photo`)).status).toBe(429);
  const response = await fetch(`${server.url}/verify/${code}`);
  expect(response.status).toBe(429);
  expect(await response.text()).toContain('Demasiados intentos');
});
