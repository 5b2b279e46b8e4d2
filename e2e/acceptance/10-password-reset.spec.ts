import { createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { receiveEmailCode } from '@reencuentro/dev/testing/test-server';

import { getButton, getField, getTab, getText, submitSignIn } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 10: after a reset the new password signs in and the old one fails', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/401/);
  const member = await createApprovedMember(server);
  const newPassword = crypto.randomUUID();
  const page = await openApp(null, '/sign-in');

  await getButton(page, '¿Olvidaste tu contraseña?').click();
  await getField(page, 'Correo de tu cuenta').fill(member.email);
  await getButton(page, 'Enviar código').click();
  await getField(page, 'Código de 6 dígitos').fill(await receiveEmailCode(server, member.email));
  await getField(page, 'Contraseña nueva').fill(newPassword);
  await getButton(page, 'Guardar contraseña').click();

  await submitSignIn(page, member);
  await expect(getText(page, 'El correo o la contraseña no son correctos.')).toBeVisible();
  await submitSignIn(page, { email: member.email, password: newPassword });
  await expect(getTab(page, 'Muro')).toBeVisible();
});
