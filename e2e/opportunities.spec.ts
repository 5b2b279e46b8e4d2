import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { publishOpportunity } from '@reencuentro/dev/testing/opportunities';

import {
  confirmDialog,
  getButton,
  getField,
  getTab,
  getText,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function chooseAction(page, label) {
  await getButton(page, 'Opciones de la oportunidad').click();
  await getButton(page.getByRole('dialog'), label).click();
}

test('a member publishes, edits and deletes a job', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/400/);
  const contactUrl = `${server.url}/api/health`;
  const page = await openApp(await createApprovedMember(server), '/opportunities');
  await getButton(page, 'Publicar un empleo').click();
  await getField(page, 'Título').fill('Chef <b>de</b> turno');
  await getField(page, 'Organización').fill('Fogón del Puerto');
  await getField(page, 'Descripción').fill('Cocina de mar.\nFines de semana.');
  await getField(page, 'Contacto').fill('javascript:alert(1)');
  await getButton(page, 'Publicar').click();
  await expect(getText(page, /^Escribe un correo, un teléfono/)).toBeVisible();
  await getField(page, 'Contacto').fill(contactUrl);
  await getField(page, 'Vigente hasta el').fill('2020-01-01');
  await getButton(page, 'Publicar').click();
  await expect(getText(page, 'Elige la fecha de hoy o una posterior.')).toBeVisible();
  await getField(page, 'Vigente hasta el').fill('2090-01-01');
  await getButton(page, 'Publicar').click();

  await expect(page.getByRole('heading', { name: 'Chef <b>de</b> turno' })).toBeVisible();
  const [contactPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Abrir el sitio').click(),
  ]);
  await expect(contactPage).toHaveURL(contactUrl);
  await contactPage.close();

  await chooseAction(page, 'Editar');
  await getField(page, 'Título').fill('Jefe de cocina');
  await getButton(page, 'Guardar').click();
  await expect(page.getByRole('heading', { name: 'Jefe de cocina' })).toBeVisible();
  await getButton(page, 'Volver').click();
  await getButton(page, /^Jefe de cocina/).click();
  await chooseAction(page, 'Eliminar');
  await confirmDialog(page, 'Eliminar');
  await expect(getText(page, 'No hay empleos vigentes')).toBeVisible();
});

test('the filters survive a reload, and an official benefit opens the credential', async ({
  server,
  openApp,
}) => {
  const admin = await createAdministrator(server);
  await publishOpportunity(admin, {
    type: 'benefit',
    title: 'Dentista',
    city: 'Bogotá',
    contact: '+57 300 555 0101',
  });
  await publishOpportunity(admin, { type: 'benefit', title: 'Gimnasio', city: 'Lima' });
  const page = await openApp(await createApprovedMember(server), '/opportunities');
  await getTab(page, 'Beneficios').click();
  await selectOption(page, 'Ciudad', 'Bogotá');
  await expect(page).toHaveURL(/city=Bogot/);
  await page.reload();
  await expect(getButton(page, /^Dentista/)).toContainText('Oficial');
  await expect(getButton(page, /^Gimnasio/)).toHaveCount(0);
  await selectOption(page, 'Ciudad', 'Todas las ciudades');
  await expect(page).toHaveURL('/opportunities?type=benefit');
  await expect(getButton(page, /^Gimnasio/)).toBeVisible();

  await getButton(page, /^Dentista/).click();
  await expect(getButton(page, 'Llamar')).toBeVisible();
  await getButton(page, /^Mostrar mi credencial/).click();
  await expect(page).toHaveURL('/credential');
});

test('the expiry date reads the same in any time zone, and the author renews after it', async ({
  server,
  openApp,
}) => {
  server.context.config.SCHOOL_TIME_ZONE = 'America/Bogota';
  server.clock.setTime('2027-03-16T04:30:00Z');
  const author = await createApprovedMember(server);
  await publishOpportunity(author, { expiresAt: '2027-03-15' });
  const readerPage = await openApp(await createApprovedMember(server), '/opportunities', {
    timezoneId: 'Pacific/Auckland',
  });
  await expect(getButton(readerPage, /^Analista/)).toContainText('15 de marzo de 2027');

  server.clock.setTime('2027-03-16T05:00:00Z');
  await readerPage.reload();
  await expect(getText(readerPage, 'No hay empleos vigentes')).toBeVisible();
  const page = await openApp(author, '/opportunities', { timezoneId: 'Pacific/Honolulu' });
  await getButton(page, 'Mis publicaciones').click();
  await getButton(page, /^Analista.*Vencida.*15 de marzo de 2027/).click();
  await getButton(page, 'Renovar').click();
  await getField(page, 'Vigente hasta el').fill('2027-04-30');
  await confirmDialog(page, 'Renovar');
  await expect(getText(page, '30 de abril de 2027')).toBeVisible();

  await readerPage.reload();
  await expect(getButton(readerPage, /^Analista/)).toContainText('30 de abril de 2027');
});
