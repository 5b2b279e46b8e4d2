import { createApprovedMember } from '@reencuentro/dev/testing/accounts';

import { confirmDialog, getButton, getField, getTab, getText } from './support/actions';
import { expect, test } from './support/fixtures';

const COMPOSER_LABEL = '¿Qué quieres compartir?';

test("a second tab follows the first one's draft and sign-out", async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  // The second tab may reload while the logout is still queued, and send it again.
  expectedConsoleErrors.push(/status of 401/);
  const page = await openApp(await createApprovedMember(server), '/compose');
  const otherPage = await page.context().newPage();
  await otherPage.goto('/compose');
  await getField(otherPage, COMPOSER_LABEL).waitFor();
  await getField(page, COMPOSER_LABEL).fill('A medio escribir');
  await expect(getField(otherPage, COMPOSER_LABEL)).toHaveValue('A medio escribir');

  await page.goto('/');
  await getTab(page, 'Más').click();
  await getButton(page, 'Cerrar sesión').click();
  await confirmDialog(page, 'Cerrar sesión');
  await expect(getButton(otherPage, 'Crear cuenta')).toBeVisible();
});

test("an extension's window message does not replace a link that awaits the sign-in", async ({
  server,
  openApp,
}) => {
  const member = await createApprovedMember(server);
  const page = await openApp(null, '/credential');
  await getButton(page, 'Iniciar sesión').click();
  await getField(page, 'Correo electrónico').fill(member.email);
  await getField(page, 'Contraseña').fill(member.password);
  await page.evaluate(() => window.postMessage('autofill'));
  await getButton(page, 'Iniciar sesión').click();
  await expect(getText(page, 'Credencial vigente')).toBeVisible();
});
