import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

test('registrations record the terms and give administrators one notice an hour', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const member = await createApprovedMember(server);
  const registerApplicant = (index) =>
    server.anonymous.call('POST', '/auth/register', {
      fullName: 'Elena Ríos',
      email: `elena${index}@example.com`,
      password: member.password,
      gradYear: 1999,
      country: 'AR',
      city: 'Córdoba',
    });
  async function listNotices(account) {
    await waitForJobs(server);
    const notifications = await account.listAll('/notifications');
    return notifications
      .filter(({ targetRoute }) => targetRoute === '/admin/approvals')
      .map(({ body }) => body);
  }

  await registerApplicant(0);
  expect(await listNotices(admin)).toEqual(['Tienes 1 solicitud de ingreso.']);
  await Promise.all([1, 2, 3, 4].map(registerApplicant));
  await member.call('PATCH', '/me', { gradYear: 2006 });
  expect(await listNotices(admin)).toEqual(['Tienes 1 solicitud de ingreso.']);

  server.clock.advanceTime(61 * 60 * 1000);
  expect(await listNotices(admin)).toEqual([
    'Tienes 5 solicitudes de ingreso y 1 solicitud de cambio de datos.',
  ]);
  expect(server.smtp.messages.filter(({ to }) => to === admin.email)).toHaveLength(2);
  expect(await listNotices(member)).toEqual([]);
  expect(
    await server.database
      .selectFrom('users')
      .select('id')
      .where('termsAcceptedAt', 'is not', null)
      .execute(),
  ).toHaveLength(5);
});
