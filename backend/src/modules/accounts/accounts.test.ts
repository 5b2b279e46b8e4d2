import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { receiveEmailCode } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

const registration = {
  fullName: '  Ana   Pérez ',
  email: 'Ana.Perez@Example.com',
  password: 'ocho letras',
  gradYear: 2005,
  country: 'cl',
  city: 'Santiago',
};

test('an address registers once, whatever its case and surrounding spaces', async ({ server }) => {
  const { token, user } = await server.anonymous.call('POST', '/auth/register', registration);
  expect(user).toMatchObject({
    status: 'pending',
    fullName: 'Ana Pérez',
    country: 'CL',
    memberNumber: null,
  });
  expect(await new ApiClient(server.url, token).call('GET', '/me')).toEqual(user);

  const email = 'ana.perez@example.com ';
  const session = await server.anonymous.call('POST', '/auth/login', {
    email,
    password: registration.password,
  });
  expect(session.user.id).toBe(user.id);

  const duplicate = await server.anonymous.request('POST', '/auth/register', {
    ...registration,
    email,
  });
  expect(duplicate).toMatchObject({ status: 409, body: { code: 'email_taken' } });

  await server.anonymous.call('POST', '/auth/reset-request', { email });
  const code = await receiveEmailCode(server, user.email);
  await server.anonymous.call('POST', '/auth/reset-confirm', {
    email,
    code,
    password: 'otra clave',
  });

  const { passwordHash } = await server.database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirst();
  expect(passwordHash).toMatch(/^\$argon2id\$/);
  expect(server.logLines.join()).toContain('/api/auth/register');
  for (const secret of [token, `"${code}"`, registration.password, 'otra clave']) {
    expect(server.logLines.join()).not.toContain(secret);
  }
});

test.for([
  ['gradYear', 1949],
  ['gradYear', 2028],
  ['country', 'ZZ'],
  ['password', '1234567'],
  ['email', 'ana@'],
  ['fullName', '   '],
  ['city', 'San\u0000tiago'],
])('POST /auth/register returns 400 on %s = %j', async ([field, value], { server }) => {
  // Still 2027 in the school's time zone.
  server.clock.setTime('2028-01-01T01:00:00Z');
  const { status, body } = await server.anonymous.request('POST', '/auth/register', {
    ...registration,
    email: 'invalid@example.com',
    [field]: value,
  });
  expect(status).toBe(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('registration and PATCH /me ignore role and status', async ({ server }) => {
  const escalation = { role: 'admin', status: 'approved' };
  const { token } = await server.anonymous.call('POST', '/auth/register', {
    ...registration,
    ...escalation,
    email: 'otra@example.com',
  });
  const user = await new ApiClient(server.url, token).call('PATCH', '/me', escalation);
  expect(user).toMatchObject({ role: 'member', status: 'pending' });
});

test('POST /auth/login returns 401 ten times and then 429', async ({ server }) => {
  const { email } = await createApprovedMember(server);
  const responses = await Promise.all(
    Array.from({ length: 12 }, () =>
      server.anonymous.request('POST', '/auth/login', { email, password: 'x' }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
});

test('POST /auth/logout ends the session', async ({ server }) => {
  const member = await createApprovedMember(server);
  await member.call('POST', '/auth/logout', undefined, { 'content-type': 'application/json' });
  expect((await member.request('GET', '/me')).status).toBe(401);
});

test('a rejected applicant sees the reason, edits and resubmits', async ({ server }) => {
  const [admin, applicant] = await Promise.all([
    createAdministrator(server),
    createApplicant(server),
  ]);
  await admin.call('POST', `/admin/users/${applicant.id}/reject`, { reason: 'Año incorrecto' });
  expect(await applicant.call('GET', '/me')).toMatchObject({
    status: 'rejected',
    rejectReason: 'Año incorrecto',
  });

  await applicant.call('PATCH', '/me', { gradYear: 2006 });
  expect(await applicant.call('POST', '/me/resubmit')).toMatchObject({
    status: 'pending',
    rejectReason: null,
    gradYear: 2006,
  });
});

test('after approval PATCH /me defers fullName and gradYear and applies the rest', async ({
  server,
}) => {
  const member = await createApprovedMember(server, { company: 'Andes Solar' });
  expect(
    await member.call('PATCH', '/me', { fullName: 'Ana Soto', gradYear: 2005, city: 'Lima' }),
  ).toMatchObject({
    fullName: 'Ana Pérez',
    requestedFullName: 'Ana Soto',
    requestedGradYear: null,
    city: 'Lima',
    company: 'Andes Solar',
  });
});
