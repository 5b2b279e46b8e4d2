import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createTestEvent } from '@reencuentro/dev/testing/events';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';

import { getButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 8: with the events switch off no push arrives, but the in-app list shows the event', async ({
  server,
  openApp,
}) => {
  const admin = await createAdministrator(server);
  const member = await createApprovedMember(server);
  await member.call('PUT', '/me/push-token', { token: 'member-phone', platform: 'android' });
  async function announceEvent(title) {
    await createTestEvent(admin, { title });
    await waitForJobs(server);
    return server.pushGateway.deliveries.splice(0);
  }
  expect(await announceEvent('Bingo')).toMatchObject([
    { token: 'member-phone', title: 'Nuevo evento: Bingo' },
  ]);

  const page = await openApp(member, '/notifications/settings');
  await page.getByRole('switch', { name: /^Eventos/ }).click();
  await expect
    .poll(() => member.call('GET', '/me/notification-preferences'))
    .toMatchObject({ events: false });
  expect(await announceEvent('Gala')).toEqual([]);

  await page.goto('/notifications');
  await getButton(page, /Nuevo evento: Gala/).click();
  await expect(page.getByRole('heading', { name: 'Gala' })).toBeVisible();
});
