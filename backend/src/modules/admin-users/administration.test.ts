import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { receiveMail } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { expect } from 'vitest';

test('bulk approval skips an application that was edited after the review', async ({ server }) => {
  const admin = await createAdministrator(server);
  const accounts = await Promise.all([0, 1, 2].map(() => createApplicant(server)));
  await accounts[1].call('PATCH', '/me', { gradYear: 1999 });
  const applicants = accounts.map(({ id, version }) => ({ id, expectedVersion: version }));
  expect(await admin.call('POST', '/admin/users/approve', { applicants })).toEqual({
    approvedIds: [accounts[0].id, accounts[2].id],
    failures: [{ id: accounts[1].id, code: 'version_conflict' }],
  });
  expect((await admin.request('POST', '/admin/users/approve', { applicants })).status).toBe(409);
  expect((await accounts[1].call('GET', '/me')).status).toBe('pending');
});

test('a change request applies when accepted, and the member number stays', async ({ server }) => {
  const [admin, member] = [await createAdministrator(server), await createApprovedMember(server)];
  const path = `/admin/users/${member.id}`;
  const { version } = await member.call('PATCH', '/me', { fullName: 'Ana Zúñiga', gradYear: 2006 });
  expect(await admin.listAll('/admin/users?hasChangeRequest=true')).toMatchObject([
    { id: member.id },
  ]);
  expect((await admin.call('GET', '/admin/applicant-count')).changeRequestCount).toBe(1);
  expect(
    (await admin.request('POST', `${path}/accept-change`, { expectedVersion: version - 1 })).status,
  ).toBe(409);
  await admin.call('POST', `${path}/accept-change`, { expectedVersion: version });

  await member.call('PATCH', '/me', { gradYear: 1960 });
  await admin.call('POST', `${path}/decline-change`, { reason: 'No figura' });
  expect((await receiveMail(server, member.email, /No pudimos/)).text).toContain('No figura');
  expect(await admin.listAll('/admin/users?q=zuniga')).toMatchObject([
    {
      fullName: 'Ana Zúñiga',
      gradYear: 2006,
      requestedGradYear: null,
      memberNumber: member.memberNumber,
    },
  ]);
});

test('staff who gain a class year get a member number', async ({ server }) => {
  const admin = await createAdministrator(server);
  await admin.call('PATCH', '/me', { gradYear: 1990 });
  expect((await admin.call('POST', `/admin/users/${admin.id}/accept-change`)).memberNumber).toMatch(
    /^1990-\d{5}$/,
  );
});

test('the administrator role is granted to members only and the last one stays', async ({
  startServer,
}) => {
  const server = await startServer();
  const [admin, member, applicant] = await Promise.all(
    [createAdministrator, createApprovedMember, createApplicant].map((create) => create(server)),
  );
  const getRolePath = ({ id }) => `/admin/users/${id}/admin-role`;
  expect((await admin.request('PUT', getRolePath(applicant))).status).toBe(409);
  await admin.call('PUT', getRolePath(member));
  await member.call('DELETE', getRolePath(admin));
  expect((await admin.request('GET', '/admin/users')).status).toBe(403);
  expect((await member.request('DELETE', getRolePath(member))).body.code).toBe('last_admin');
});

test('search, the overview and the export cover every member', async ({ startServer }) => {
  const server = await startServer();
  const admin = await createAdministrator(server);
  const member = await createApprovedMember(server, {
    fullName: '=Íñigo Díaz',
    studentId: '05-77',
  });
  await createApplicant(server, { gradYear: 1970 });
  await sql`insert into users (email, password_hash, full_name, grad_year, status, created_at)
    select 'eva' || n || '@example.org', '', 'Eva Paz', 1980, 'approved', now() from generate_series(1, 2100) as n`.execute(
    server.database,
  );

  for (const q of ['diaz ini', member.email.toUpperCase(), member.memberNumber, '05-77', '2005']) {
    expect(await admin.listAll(`/admin/users?sort=name&q=${q}`), q).toMatchObject([
      { id: member.id },
    ]);
  }
  expect(await admin.call('GET', '/admin/overview')).toMatchObject({
    memberCount: 2102,
    membersByGradYear: [
      { gradYear: 1980, memberCount: 2100 },
      { gradYear: 2005, memberCount: 1 },
    ],
  });
  const csv = await admin.call('GET', '/admin/users.csv?status=approved');
  const { data } = Papa.parse(csv.toString(), { header: true, skipEmptyLines: true });
  expect(data).toHaveLength(2102);
  expect(new Set(data.map((row) => row.Correo)).size).toBe(2102);
  expect(data.at(-1)).toMatchObject({ 'Nombre completo': "'=Íñigo Díaz", País: 'Chile' });
});
