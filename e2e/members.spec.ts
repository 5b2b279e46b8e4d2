import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createJpeg } from '@reencuentro/dev/testing/media';

import {
  chooseFiles,
  confirmDialog,
  getButton,
  getField,
  getTab,
  getText,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a suggested classmate is asked, accepts, can be contacted and is removed', async ({
  server,
  openApp,
}) => {
  const member = await createApprovedMember(server);
  const classmate = await createApprovedMember(server, {
    fullName: 'Diego Lara',
    phone: '+1 305 555-0123',
    sharesPhone: true,
    sharesEmail: true,
  });
  const page = await openApp(member, '/members');
  await getButton(page.getByRole('article', { name: 'Diego Lara' }), 'Conectar').click();
  await expect(getButton(page, 'Pendiente')).toBeVisible();

  const classmatePage = await openApp(classmate, '/members');
  await getButton(classmatePage, 'Solicitudes (1)').click();
  await expect(getButton(classmatePage, 'Rechazar')).toBeVisible();
  await getButton(classmatePage, 'Aceptar').click();
  await expect(getText(classmatePage, 'No tienes solicitudes pendientes')).toBeVisible();

  await getButton(page, 'Mis conexiones').click();
  await expect(getButton(page, 'Conectado')).toBeVisible();
  await getButton(page, /Diego Lara/).click();
  await expect(getButton(page, /^Llamar/)).toContainText(classmate.phone);
  const openedUrls = [];
  await page.exposeFunction('recordUrl', (url) => openedUrls.push(url));
  await page.evaluate(() => void (window.open = window.recordUrl));
  for (const label of [/WhatsApp/, /^Enviar un correo/]) await getButton(page, label).click();
  await expect
    .poll(() => openedUrls)
    .toEqual(['https://wa.me/13055550123', `mailto:${classmate.email}`]);

  await getButton(page, 'Conectado').click();
  await confirmDialog(page, 'Eliminar');
  await expect(getButton(page, 'Conectar')).toBeVisible();
  await expect(getText(page, classmate.email)).toBeHidden();
  await getButton(page, 'Volver').click();
  await expect(getText(page, 'Aún no tienes conexiones')).toBeVisible();
});

test('a received request is declined and a sent one is cancelled', async ({ server, openApp }) => {
  const member = await createApprovedMember(server);
  const sender = await createApprovedMember(server, { fullName: 'Diego Lara' });
  const recipient = await createApprovedMember(server, { fullName: 'Elena Ríos' });
  await sender.call('POST', '/connections', { toId: member.id });
  await member.call('POST', '/connections', { toId: recipient.id });

  const page = await openApp(member, '/connections/requests');
  await getButton(page, 'Rechazar').click();
  await confirmDialog(page, 'Rechazar');
  await expect(getText(page, 'No tienes solicitudes pendientes')).toBeVisible();
  await getTab(page, 'Enviadas').click();
  await getButton(page, 'Pendiente').click();
  await confirmDialog(page, 'Cancelar solicitud');
  await expect(getText(page, 'No tienes solicitudes pendientes')).toBeVisible();
  expect(await recipient.listAll('/connections/requests')).toEqual([]);
});

test('a slow search response does not replace a newer one', async ({ server, openApp }) => {
  await createApprovedMember(server, { fullName: 'Diego Lara', gradYear: 1990 });
  const page = await openApp(await createApprovedMember(server), '/members');
  const heldRoutes = [];
  await page.route(/q=diego/, (route) => void heldRoutes.push(route));
  await page.getByRole('searchbox').fill('diego');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await page.getByRole('searchbox').fill('peres');
  await expect(page.getByRole('article')).toHaveText([/Ana Pérez/]);

  await Promise.all([page.waitForEvent('requestfinished'), heldRoutes[0].continue()]);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await expect(page.getByRole('article')).toHaveText([/Ana Pérez/]);
});

test('a member edits their profile and photo, and a new name waits for review', async ({
  server,
  openApp,
}) => {
  const member = await createApprovedMember(server);
  const page = await openApp(member, `/members/${member.id}`);
  await getButton(page, 'Editar perfil').click();
  await chooseFiles(page, 'Elegir foto', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await getField(page, 'Nombre completo').fill('Ana Pérez Soto');
  await getField(page, 'Apodo').fill('Anita');
  await getField(page, 'Teléfono').fill('555 0123');
  await page.getByRole('switch', { name: 'Mostrar mi teléfono' }).click();
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Escribe el número con el código del país')).toBeVisible();

  await getField(page, 'Teléfono').fill('+1 305 555 0123');
  await getButton(page, 'Guardar').click();
  await expect(getText(page, '«Anita»')).toBeVisible();
  expect(await member.call('GET', '/me')).toMatchObject({
    fullName: 'Ana Pérez',
    requestedFullName: 'Ana Pérez Soto',
    photoKey: expect.any(String),
    sharesPhone: true,
    sharesEmail: false,
  });
  await getButton(page, 'Editar perfil').click();
  await expect(getText(page, 'Cambio en revisión')).toBeVisible();
});

test('staff without a class year, country or city can save their profile', async ({
  server,
  openApp,
}) => {
  const administrator = await createAdministrator(server, { country: null, city: null });
  const page = await openApp(administrator, '/profile/edit');
  await getField(page, 'Cargo').fill('Coordinadora');
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Perfil guardado')).toBeVisible();
  expect((await administrator.call('GET', '/me')).jobTitle).toBe('Coordinadora');
});
