import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { receiveEmailCode, receiveMail } from '@reencuentro/dev/testing/test-server';

import {
  confirmDialog,
  getButton,
  getField,
  getTab,
  getText,
  registerApplicant,
  selectOption,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a person registers, is approved and posts; another member likes and comments', async ({
  server,
  openApp,
}) => {
  const applicantPage = await openApp(null);
  await registerApplicant(applicantPage, 'José Núñez Vega', 'jose@example.com');
  await expect(getText(applicantPage, 'Solicitud en revisión')).toBeVisible();

  const adminPage = await openApp(null, '/sign-in');
  await submitSignIn(adminPage, await createAdministrator(server));
  await getTab(adminPage, 'Más').click();
  await getButton(adminPage, /Administración/).click();
  await getButton(adminPage, /Solicitudes de ingreso/).click();
  await expect(getText(adminPage, 'Promoción 1998 · Lima, Perú')).toBeVisible();
  await getButton(adminPage, 'Aprobar').click();
  expect((await receiveMail(server, 'jose@example.com', /aprobada/)).text).toContain('1998-00001');

  await getButton(applicantPage, 'Escribir una publicación').click();
  await getField(applicantPage, '¿Qué quieres compartir?').fill('¡Hola a todos!');
  await getButton(applicantPage, 'Publicar').click();
  await expect(applicantPage.getByRole('article')).toContainText('¡Hola a todos!');

  const memberPage = await openApp(await createApprovedMember(server));
  await getButton(memberPage, 'Me gusta, 0').click();
  await getButton(memberPage, '0 comentarios').click();
  await getField(memberPage, 'Escribe un comentario').fill('¡Qué alegría verte!');
  await getButton(memberPage, 'Enviar comentario').click();
  await expect(getButton(memberPage, '1 comentario')).toBeVisible();

  await getTab(applicantPage, 'Muro').click();
  await expect(getButton(applicantPage, 'Me gusta, 1')).toBeVisible();
  await getButton(applicantPage, '1 comentario').click();
  await expect(getText(applicantPage, '¡Qué alegría verte!')).toBeVisible();
});

test('a rejected applicant sees the reason, edits the data and resubmits', async ({
  server,
  openApp,
}) => {
  const applicant = await createApplicant(server);
  const page = await openApp(applicant);
  const adminPage = await openApp(await createAdministrator(server), '/admin/approvals');
  await getButton(adminPage, 'Rechazar').click();
  await getField(adminPage, 'Motivo').fill('Revisa tu año de egreso.');
  await confirmDialog(adminPage, 'Rechazar');

  await expect(getText(page, 'Revisa tu año de egreso.')).toBeVisible();
  await getButton(page, 'Corregir y reenviar').click();
  await selectOption(page, 'Año de egreso', '2006');
  await getButton(page, 'Enviar de nuevo').click();
  await expect(getText(page, 'Solicitud en revisión')).toBeVisible();
  expect(await applicant.call('GET', '/me')).toMatchObject({ status: 'pending', gradYear: 2006 });
});

test('an applicant corrects a mistyped address and confirms it by code', async ({
  server,
  openApp,
}) => {
  const applicant = await createApplicant(server, { email: 'ana@exmaple.example' });
  const page = await openApp(applicant);
  await getButton(page, 'Enviarme un código').click();
  await expect(getText(page, 'Lo enviamos a ana@exmaple.example')).toBeVisible();
  await getButton(page, 'Corregir mi correo').click();
  await getField(page, 'Correo nuevo').fill('ana@example.com');
  await getField(page, 'Contraseña actual').fill(applicant.password);
  await getButton(page, 'Enviar código').click();
  await getField(page, 'Código de 6 dígitos').fill(
    await receiveEmailCode(server, 'ana@example.com'),
  );
  await getButton(page, 'Confirmar correo').click();

  await expect(getText(page, 'Correo confirmado')).toBeVisible();
  await expect(getText(page, 'ana@example.com')).toBeVisible();
});

test('a shared link opens its post after sign-in and survives a reload', async ({
  server,
  openApp,
}) => {
  const member = await createApprovedMember(server);
  const post = await member.call('POST', '/posts', { text: 'Nos vemos el sábado' });
  const page = await openApp(null, `/posts/${post.id}`);
  await getButton(page, 'Iniciar sesión').click();
  await submitSignIn(page, member);

  await expect(page).toHaveURL(`/posts/${post.id}`);
  await page.reload();
  await expect(getText(page, 'Aún no hay comentarios')).toBeVisible();
  await getButton(page, 'Volver').click();
  await expect(page).toHaveURL('/');
});

test('leaving a form asks only when something was typed', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Crear cuenta').click();
  await getButton(page, 'Volver').click();
  await getButton(page, 'Crear cuenta').click();
  await getField(page, 'Nombre completo').fill('Ana');
  await getButton(page, 'Volver').click();
  await confirmDialog(page, 'Seguir editando');
  await expect(getField(page, 'Nombre completo')).toHaveValue('Ana');
});

test('signing out ends the session and clears the cached data', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  // A request that is in flight may reach the server after the logout.
  expectedConsoleErrors.push(/status of 401/);
  const member = await createApprovedMember(server);
  await member.call('POST', '/posts', { text: 'Solo para exalumnos' });
  const page = await openApp(member);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Solo para exalumnos');

  await getTab(page, 'Más').click();
  await getButton(page, 'Cerrar sesión').click();
  await confirmDialog(page, 'Cerrar sesión');
  await expect(getButton(page, 'Crear cuenta')).toBeVisible();
  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp(`Solo para exalumnos|${member.email}|${member.token}`));
  expect((await member.request('GET', '/me')).status).toBe(401);
});

test('an on-demand screen replaces its skeleton on a slow device', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Crear cuenta').waitFor();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await getButton(page, 'Crear cuenta').click();
  await expect(getField(page, 'Nombre completo')).toBeVisible();
});
