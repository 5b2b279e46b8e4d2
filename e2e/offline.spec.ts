import { createApprovedMember } from '@reencuentro/dev/testing/accounts';

import { getButton, getText } from './support/actions';
import { expect, test } from './support/fixtures';

test('the app starts offline with the last feed and recovers by itself', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_INTERNET_DISCONNECTED/);
  const member = await createApprovedMember(server);
  await member.call('POST', '/posts', {
    text: '¿Vamos?',
    poll: { options: ['Sí', 'No'], durationDays: 1 },
  });
  const page = await openApp(member, '/', { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('cache'))).toContain('¿Vamos?');

  await page.context().setOffline(true);
  await page.reload();
  await expect(getText(page, 'Sin conexión.')).toBeVisible();
  await expect(getText(page, '¿Vamos?')).toBeVisible();
  await expect(getButton(page, 'Publicar')).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Sí' })).toBeDisabled();

  await member.call('POST', '/posts', { text: 'De vuelta' });
  await page.context().setOffline(false);
  await expect(getText(page, 'De vuelta')).toBeVisible();
  await expect(getText(page, 'Sin conexión.')).toBeHidden();

  expect(await (await page.goto('/api/health')).json()).toEqual({ status: 'ok' });
});

test('a proxy that cannot reach the server shows the banner and signs nobody out', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/502/);
  const page = await openApp(await createApprovedMember(server));
  await page.route('**/api/**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.reload();
  await expect(getText(page, 'Sin conexión.')).toBeVisible();

  await page.unrouteAll();
  await expect(getText(page, 'Sin conexión.')).toBeHidden();
  await expect(getText(page, 'Sé la primera persona en publicar')).toBeVisible();
});
