import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { receiveMail } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

test('approval assigns a member number, sends mail and opens the wall', async ({ server }) => {
  const [admin, applicant] = await Promise.all([
    createAdministrator(server),
    createApplicant(server),
  ]);
  expect(await applicant.request('GET', '/posts')).toMatchObject({
    status: 403,
    body: { status: 'pending' },
  });

  const { memberNumber } = await admin.call('POST', `/admin/users/${applicant.id}/approve`);
  expect(memberNumber).toMatch(/^2005-\d{5}$/);
  expect((await receiveMail(server, applicant.email, /aprobada/)).text).toContain(memberNumber);
  expect((await applicant.request('GET', '/posts')).status).toBe(200);
  expect((await admin.request('POST', `/admin/users/${applicant.id}/approve`)).status).toBe(409);
});

test('100 concurrent approvals give 100 distinct member numbers', async ({ startServer }) => {
  const server = await startServer();
  const admin = await createAdministrator(server);
  server.clock.setTime(new Date());
  await Promise.all(Array.from({ length: 100 }, () => createApplicant(server)));
  const applicants = await admin.listAll('/admin/users?status=pending');
  const members = await Promise.all(
    applicants.map(({ id }) => admin.call('POST', `/admin/users/${id}/approve`)),
  );
  expect(new Set(members.map(({ memberNumber }) => memberNumber)).size).toBe(100);
});

test('approval returns 409 when the applicant edited the data after the review', async ({
  server,
}) => {
  const [admin, applicant] = await Promise.all([
    createAdministrator(server),
    createApplicant(server),
  ]);
  await applicant.call('PATCH', '/me', { fullName: 'Otra Persona' });
  const response = await admin.request('POST', `/admin/users/${applicant.id}/approve`, {
    expectedVersion: applicant.version,
  });
  expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
});

test('suspension refuses requests and sign-in and hides posts until reinstatement', async ({
  server,
}) => {
  const [admin, member] = await Promise.all([
    createAdministrator(server),
    createApprovedMember(server),
  ]);
  const post = await member.call('POST', '/posts', { text: 'Hola' });
  const signIn = () =>
    server.anonymous.request('POST', '/auth/login', {
      email: member.email,
      password: member.password,
    });
  const refusal = { status: 403, body: { status: 'suspended' } };

  await admin.call('POST', `/admin/users/${member.id}/suspend`, { reason: 'Insultos' });
  expect(await member.request('GET', '/me')).toMatchObject(refusal);
  expect(await signIn()).toMatchObject(refusal);
  expect((await admin.request('GET', `/posts/${post.id}`)).status).toBe(404);

  await admin.call('POST', `/admin/users/${member.id}/reinstate`);
  expect((await member.request('GET', '/me')).status).toBe(401);
  expect((await signIn()).body.user.memberNumber).toBe(member.memberNumber);
  expect((await admin.request('GET', `/posts/${post.id}`)).status).toBe(200);
});

test('two administrators who suspend each other at once leave one', async ({ startServer }) => {
  const server = await startServer();
  const admins = await Promise.all([createAdministrator(server), createAdministrator(server)]);
  const responses = await Promise.all(
    admins.map((admin, index) =>
      admin.request('POST', `/admin/users/${admins[1 - index].id}/suspend`, { reason: 'x' }),
    ),
  );
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});
