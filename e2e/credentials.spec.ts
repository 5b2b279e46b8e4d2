import AxeBuilder from '@axe-core/playwright';
import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';

import { getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';

const CODE_PATTERN = /^\w{3} \w{3} \w{3}$/;

async function scanQrCode(page) {
  await page.getByRole('img', { name: 'Código QR' }).waitFor();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return decodeQrCode(new Uint8ClampedArray(data), info.width, info.height).data;
}

test('the QR verifies signed out, until its code expires or the member is suspended', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 403/);
  const member = await createApprovedMember(server);
  await member.call('PATCH', '/me', { photoKey: (await uploadMedia(member)).key });
  const memberPage = await openApp(member, '/credential', { colorScheme: 'dark' });
  const publicPage = await openApp(null, await scanQrCode(memberPage));
  const result = publicPage.getByRole('heading', { level: 1 });
  await expect(result).toHaveText('Credencial válida');
  await expect(getText(publicPage, member.memberNumber)).toBeVisible();
  await expect(publicPage.getByAltText('Foto de Ana Pérez')).toHaveJSProperty('naturalWidth', 320);
  expect((await new AxeBuilder({ page: publicPage }).analyze()).violations).toEqual([]);

  server.clock.advanceTime(90_000);
  await publicPage.reload();
  await expect(result).toHaveText('Credencial no válida');
  expect(await publicPage.content()).not.toContain('Pérez');

  await memberPage.reload();
  await publicPage.goto(await scanQrCode(memberPage));
  await expect(result).toHaveText('Credencial válida');
  const administrator = await createAdministrator(server);
  await administrator.call('POST', `/admin/users/${member.id}/suspend`, { reason: 'Abuso' });
  await publicPage.reload();
  await expect(result).toHaveText('Credencial no válida');
});

test('the countdown is right on a wrong clock, and a new code shows after the background', async ({
  server,
  openApp,
}) => {
  server.clock.setTime(new Date());
  const member = await createApprovedMember(server);
  await member.call('GET', '/me/credential/code');
  server.clock.advanceTime(12_000);

  const page = await openApp(member, 'about:blank');
  const deviceTimeMs = Date.parse('2019-05-05T00:00:00Z');
  await page.clock.setFixedTime(deviceTimeMs);
  await page.goto('/credential');
  await expect(getText(page, /^El código cambia en 1[0-8] s$/)).toBeVisible();
  const firstCode = await getText(page, CODE_PATTERN).innerText();

  // While a phone sleeps, its wall clock advances but no timer fires.
  server.clock.advanceTime(600_000);
  await page.clock.setFixedTime(deviceTimeMs + 600_000);
  await expect(getText(page, /^El código cambia en (30|2\d) s$/)).toBeVisible({ timeout: 5000 });
  const secondCode = await getText(page, CODE_PATTERN).innerText();
  expect(secondCode).not.toBe(firstCode);

  const publicPage = await openApp(null, '/verify');
  await getField(publicPage, 'Código de la credencial').fill(secondCode.toLowerCase());
  await getButton(publicPage, 'Verificar').click();
  await expect(getText(publicPage, 'Credencial válida')).toBeVisible();
});
