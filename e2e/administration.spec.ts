import { readFile } from 'node:fs/promises';

import { SURNAMES } from '@reencuentro/dev/seed/people';
import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createWorkbook } from '@reencuentro/dev/testing/student-records';

import {
  chooseFiles,
  confirmDialog,
  getButton,
  getField,
  getTab,
  getText,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

function chooseRecordFile(page, name, contents) {
  return chooseFiles(page, 'Elegir archivo', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}

test('the office imports records and approves a page of matching applicants at once', async ({
  server,
  openApp,
}) => {
  const surnames = SURNAMES.slice(0, 20);
  const unlistedApplicant = await createApplicant(server, { fullName: 'Elena Ríos Paz' });
  for (const surname of surnames) await createApplicant(server, { fullName: `Jose ${surname}` });
  const admin = await createAdministrator(server);
  const page = await openApp(admin, '/admin/records/import');

  const rows = surnames.map((surname) => [`${surname} Vega, José Luis`, 2005]);
  await chooseRecordFile(
    page,
    'Padrón.xlsx',
    createWorkbook({ Hoja1: [['Exalumnos'], ['Nombre', 'Promoción'], ...rows, ['Eva Paz', 'B']] }),
  );
  await expect(getText(page, 'José Luis González Vega')).toBeVisible();
  await expect(getText(page, 'Fila 23 · «B»')).toBeVisible();
  expect(await admin.listAll('/admin/student-records')).toEqual([]);
  await getButton(page, 'Importar').click();
  await expect(getText(page, '20 nuevos')).toBeVisible();

  await page.goto('/admin');
  await getButton(page, /Solicitudes de ingreso/).click();
  await getButton(page, 'Coinciden').click();
  await expect(page.getByRole('article').first()).toContainText(
    'Coincide en parte del nombre y promoción',
  );
  await page.getByRole('checkbox', { name: 'Seleccionar estas 20' }).click();
  await getButton(page, 'Aprobar 20 solicitudes').click();
  await confirmDialog(page, 'Aprobar');
  await expect(getText(page, 'No quedan solicitudes con este filtro')).toBeVisible();
  await expect(getTab(page, 'Pendientes (1)')).toBeVisible();
  expect(await admin.listAll('/admin/users?status=pending')).toMatchObject([
    { id: unlistedApplicant.id },
  ]);
});

test('the office picks an unclear column, imports and undoes the import', async ({
  server,
  openApp,
}) => {
  const admin = await createAdministrator(server);
  const page = await openApp(admin, '/admin/records');
  await getButton(page, 'Importar padrón').click();
  await chooseRecordFile(page, 'lista.csv', 'Nombre;Entrada;Salida\nAna Soto;1993;2005');
  await expect(getText(page, 'Indica qué columna tiene la promoción')).toBeVisible();
  await expect(getButton(page, 'Importar')).toBeDisabled();
  await selectOption(page, 'Salida', 'Promoción');
  await getButton(page, 'Importar').click();
  await getButton(page, 'Deshacer').click();
  expect(await admin.listAll('/admin/student-records')).toMatchObject([{ gradYear: 2005 }]);
  await confirmDialog(page, 'Deshacer');
  await expect(getText(page, 'Aún no has importado ningún archivo')).toBeVisible();
  expect(await admin.listAll('/admin/student-records')).toEqual([]);
});

test('the office accepts a change of class year', async ({ server, openApp }) => {
  const member = await createApprovedMember(server);
  await member.call('PATCH', '/me', { gradYear: 2006 });
  const page = await openApp(await createAdministrator(server), '/admin/approvals?queue=changes');
  await expect(page.getByRole('article')).toContainText('Promoción que pide2006');
  await getButton(page, 'Aprobar').click();
  await expect(getText(page, 'No hay cambios de nombre')).toBeVisible();
  expect((await member.call('GET', '/me')).gradYear).toBe(2006);
});

test("a suspended member's next request signs the app out", async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/403/);
  const member = await createApprovedMember(server);
  const memberPage = await openApp(member);
  await memberPage.waitForLoadState('networkidle');
  const page = await openApp(await createAdministrator(server), '/admin/members');
  await getButton(page, 'Administrar a Ana Pérez').click();
  await getButton(page, 'Suspender cuenta').click();
  await getField(page, 'Motivo').fill('Insultos');
  await confirmDialog(page, 'Suspender');
  await expect(getText(page, 'Cuenta suspendida')).toBeVisible();

  await getTab(memberPage, 'Directorio').click();
  await expect(getText(memberPage, 'Tu cuenta está suspendida')).toBeVisible();
  await expect(getButton(memberPage, 'Crear cuenta')).toBeVisible();
  expect(await memberPage.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.token);

  await getTab(page, 'Suspendidos').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Exportar CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(member.email);
  await page.goto('/admin/audit-log');
  await expect(page.getByRole('article')).toContainText([
    'Exportó la lista de miembros',
    'Suspendió una cuenta: Ana Pérez',
  ]);
});
