import { readFile } from 'node:fs/promises';

import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createRespondent, createTestEvent } from '@reencuentro/dev/testing/events';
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

async function downloadText(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

async function selectMenuItem(page, label) {
  await getButton(page, 'Opciones del evento').click();
  await getButton(page, label).click();
}

test('a time entered before a clock change stays the same through later saves', async ({
  server,
  openApp,
}) => {
  server.clock.setTime('2027-03-15T15:00:00Z');
  const admin = await createAdministrator(server);
  const page = await openApp(admin, '/events');
  await page.clock.setSystemTime(server.clock.now());
  await getButton(page, 'Crear evento').click();
  for (const [label, value] of Object.entries({
    Título: 'Gala',
    'Comienza: fecha': '2027-04-10',
    'Comienza: hora': '19:00',
    'Termina: fecha': '2027-04-10',
    'Termina: hora': '18:00',
    Lugar: 'Salón Ñuñoa',
    'Capacidad (opcional)': '300',
  })) {
    await getField(page, label).fill(value);
  }
  await chooseFiles(page, 'Elegir foto', {
    name: 'portada.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await getButton(page, 'Publicar evento').click();
  await expect(getText(page, 'El evento debe terminar después de su inicio.')).toBeVisible();
  await getField(page, 'Termina: hora').fill('23:00');
  await getButton(page, 'Publicar evento').click();
  await expect(getText(page, 'sábado, 10 de abril de 2027')).toBeVisible();

  const madridPage = await openApp(admin, page.url(), { timezoneId: 'Europe/Madrid' });
  await expect(getText(madridPage, '01:00 tu hora (19:00 en el colegio)')).toBeVisible();
  for (const editorPage of [page, madridPage]) {
    await selectMenuItem(editorPage, 'Editar evento');
    await expect(getField(editorPage, 'Comienza: hora')).toHaveValue('19:00');
    await getButton(editorPage, 'Guardar').click();
    await expect(getText(editorPage, '300 lugares libres')).toBeVisible();
    expect(await admin.listAll('/events')).toMatchObject([
      { startsAt: '2027-04-10T23:00:00.000Z', cover: { width: 320 } },
    ]);
  }
});

test('a member answers, downloads the calendar file and cannot answer offline', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_INTERNET_DISCONNECTED/);
  await createTestEvent(await createAdministrator(server), { capacity: 2 });
  const page = await openApp(await createApprovedMember(server), '/events');
  await getButton(page, /Cena anual/).click();
  await page.getByRole('radio', { name: 'Asistiré' }).click();
  await expect(getText(page, '1 lugar libre')).toBeVisible();
  await expect(getText(page, 'Ana Pérez')).toBeVisible();
  expect(await downloadText(page, 'Agregar al calendario')).toContain('SUMMARY:Cena anual');

  await page.context().setOffline(true);
  await expect(page.getByRole('radio', { name: 'No iré' })).toBeDisabled();
  await getButton(page, 'Volver').click();
  await expect(getText(page, 'Asistirás')).toBeVisible();
});

test('an administrator cancels and then deletes an event', async ({ server, openApp }) => {
  const admin = await createAdministrator(server);
  await createTestEvent(admin);
  const page = await openApp(admin, '/events');
  await getButton(page, /Cena anual/).click();
  await selectMenuItem(page, 'Cancelar evento');
  await confirmDialog(page, 'Cancelar evento');
  await expect(getText(page, 'Cancelado')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await selectMenuItem(page, 'Eliminar evento');
  await confirmDialog(page, 'Eliminar');
  await expect(getText(page, 'No hay eventos próximos')).toBeVisible();
});

test('the office checks members in by name and by code, undoes an entry and exports the list', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/400.*check-ins/);
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin);
  const guest = await createRespondent(server, event.id, 'going', 'Íñigo Muñoz');
  await createApprovedMember(server, { fullName: 'Lucía Ibáñez' });
  const page = await openApp(admin, `/events/${event.id}`);
  await getButton(page, 'Control de ingreso').click();

  await getButton(page, 'Registrar ingreso de Íñigo Muñoz').click();
  await expect(getText(page, 'Ingreso registrado')).toBeVisible();
  await getButton(page, 'Escribir código').click();
  await getField(page, 'Código').fill('AAA AAA AAA');
  await confirmDialog(page, 'Registrar');
  await expect(getText(page, 'El código no es válido o ya venció.')).toBeVisible();
  await getField(page, 'Código').fill((await guest.call('GET', '/me/credential/code')).code);
  await confirmDialog(page, 'Registrar');
  await expect(getText(page, 'Ya había ingresado')).toBeVisible();

  await getField(page, 'Buscar asistente').fill('ibanez');
  await getButton(page, 'Registrar ingreso de Lucía Ibáñez').click();
  await expect(getText(page, 'No confirmó su asistencia')).toBeVisible();
  await getButton(page, 'Registrar de todos modos').click();
  await getButton(page, 'Deshacer').click();
  await getButton(page, 'Borrar búsqueda').click();
  await getTab(page, 'Ingresaron').click();
  await expect(getButton(page, 'Deshacer ingreso de Íñigo Muñoz')).toBeVisible();
  await expect(getText(page, 'Lucía Ibáñez')).toHaveCount(0);

  expect(await downloadText(page, 'Exportar lista')).toMatch(
    /^\ufeffNombre;Promoción;.*\r\nÍñigo Muñoz;2005;.*;Asistiré;[\d :-]{16};\r\n$/,
  );
});
