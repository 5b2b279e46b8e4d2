import { json } from 'node:stream/consumers';

import { createApplicant, createApprovedMember } from '@reencuentro/dev/testing/accounts';

import { confirmDialog, getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';

for (const [name, createAccount] of Object.entries({
  'a member': createApprovedMember,
  'an applicant': createApplicant,
})) {
  test(`${name} downloads their data and deletes their account`, async ({
    server,
    openApp,
    expectedConsoleErrors,
  }) => {
    expectedConsoleErrors.push(/401/);
    const account = await createAccount(server);
    const page = await openApp(account, '/account');
    await getButton(page, 'Eliminar mi cuenta').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Descargar mis datos').click(),
    ]);
    expect(await json(await download.createReadStream())).toMatchObject({
      user: { email: account.email },
    });

    for (const [password, expectedText] of [
      ['incorrecta', /no son correctos/],
      [account.password, 'Tu cuenta fue eliminada'],
    ]) {
      await getField(page, 'Contraseña').fill(password);
      await getButton(page, 'Eliminar mi cuenta').click();
      await confirmDialog(page, 'Eliminar');
      await expect(getText(page, expectedText)).toBeVisible();
    }
    await expect(getButton(page, 'Crear cuenta')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.id);
  });
}

test('a suspended member deletes their account on the web without JavaScript', async ({
  server,
  openApp,
}) => {
  const account = await createApplicant(server, { status: 'suspended' });
  const page = await openApp(null, '/support', { javaScriptEnabled: false });
  await page.getByRole('link', { name: 'Eliminar cuenta' }).click();
  await getField(page, 'Correo electrónico').fill(account.email.toUpperCase());
  await getField(page, 'Contraseña').fill(account.password);
  await page.getByRole('checkbox').check();
  await getButton(page, 'Eliminar mi cuenta').click();

  await expect(page.getByRole('heading', { name: 'Tu cuenta fue eliminada' })).toBeVisible();
  expect((await account.request('GET', '/me')).status).toBe(401);
});
