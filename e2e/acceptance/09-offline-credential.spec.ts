import { createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { uploadMedia } from '@reencuentro/dev/testing/media';

import { getText } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 9: a credential loaded once opens offline, with its photo and time label', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_INTERNET_DISCONNECTED/);
  server.clock.setTime('2027-03-01T10:00:00Z');
  const member = await createApprovedMember(server);
  await member.call('PATCH', '/me', { photoKey: (await uploadMedia(member)).key });
  const firstPage = await openApp(member, '/credential', {
    serviceWorkers: 'allow',
    timezoneId: 'America/Lima',
  });
  await expect(getText(firstPage, 'Credencial vigente')).toBeVisible();
  await firstPage.waitForFunction(() => localStorage.getItem('cache')?.includes('data:image'));
  await firstPage.evaluate(() => navigator.serviceWorker.ready);

  // A cold start after every signed URL has expired.
  const context = firstPage.context();
  await firstPage.close();
  await context.setOffline(true);
  server.clock.advanceTime(24 * 60 * 60 * 1000);
  const page = await context.newPage();
  await page.goto('/credential');

  const qrCode = page.getByRole('img', { name: 'Código QR' });
  await expect(getText(page, `Promoción 2005 · N.º ${member.memberNumber}`)).toBeVisible();
  await expect(getText(page, 'Última verificación: 1 de marzo de 2027, 05:00')).toBeVisible();
  await expect(page.getByAltText('Foto de Ana Pérez')).toHaveJSProperty('naturalWidth', 320);
  await expect(qrCode).toBeHidden();

  await context.setOffline(false);
  await expect(qrCode).toBeVisible();
  await expect(getText(page, 'Última verificación')).toBeHidden();

  await context.setOffline(true);
  await expect(getText(page, 'Última verificación: 2 de marzo de 2027, 05:00')).toBeVisible();
  await expect(qrCode).toBeHidden();
});
