import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { buildResult, createTestTournament } from '@reencuentro/dev/testing/tournaments';

import {
  confirmDialog,
  getButton,
  getField,
  getTab,
  getText,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectStandings, selectScore } from './support/tournaments';

function getCard(page, name) {
  return page.getByRole('article', { name });
}

async function fillDateTime(page, label, date) {
  await getField(page, `${label}: fecha`).fill(date);
  await getField(page, `${label}: hora`).fill('10:30');
}

async function pickPlayer(page, name) {
  await getButton(page, 'Buscar en el directorio').click();
  await page.getByRole('searchbox').fill(name);
  await getButton(page.getByRole('dialog'), new RegExp(`^${name}`)).click();
}

async function deleteItem(page, scope, noun) {
  await getButton(scope, `Opciones del ${noun}`).click();
  await getButton(page, `Eliminar ${noun}`).click();
  await confirmDialog(page, 'Eliminar');
}

test('an administrator runs a cup of two groups and a final', async ({ server, openApp }) => {
  test.slow();
  const page = await openApp(await createAdministrator(server), '/tournaments');
  await expect(getText(page, 'Aún no hay torneos')).toBeVisible();
  await getButton(page, 'Nuevo torneo').click();
  await getField(page, 'Nombre').fill('Copa de Verano');
  await selectOption(page, 'Estado', 'En curso');
  await getButton(page, 'Crear torneo').click();

  for (const [name, groupName] of Object.entries({
    Águilas: 'A',
    Osos: 'A',
    Pumas: 'B',
    Zorros: 'B',
  })) {
    await getButton(page, 'Nuevo equipo').click();
    await getField(page, 'Nombre').fill(name);
    await selectOption(page, 'Grupo', `Grupo ${groupName}`);
    await getButton(page, 'Guardar').click();
    await expect(getCard(page, name)).toContainText(`Grupo ${groupName}`);
  }

  await getTab(page, 'Partidos').click();
  await getButton(page, 'Sortear fechas').click();
  await fillDateTime(page, 'Primer partido', '2026-03-07');
  await getButton(page, 'Sortear').click();
  for (const scores of [
    { Osos: 2, Águilas: 1 },
    { Pumas: 3, Zorros: 0 },
  ]) {
    const card = getCard(page, Object.keys(scores)[0]);
    await getButton(card, 'Anotar resultado').click();
    for (const [teamName, score] of Object.entries(scores))
      await selectScore(page, teamName, score);
    await getButton(page, 'Guardar resultado').click();
    await expect(card).toHaveCount(0);
  }

  await getButton(page, 'Nuevo partido').click();
  await selectOption(page, 'Local', 'Osos');
  await selectOption(page, 'Visitante', 'Osos');
  await fillDateTime(page, 'Inicio', '2026-03-14');
  await selectOption(page, 'Fase', 'Final');
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Un equipo no puede jugar contra sí mismo.')).toBeVisible();
  await selectOption(page, 'Visitante', 'Pumas');
  await getButton(page, 'Guardar').click();

  await getButton(page, 'Anotar resultado').click();
  await selectScore(page, 'Osos', 1);
  await selectScore(page, 'Pumas', 1);
  await getButton(page, 'Guardar resultado').click();
  await expect(getText(page, /debe haber un ganador/)).toBeVisible();
  await getField(page, 'Penales de Osos: otro marcador').pressSequentially('10');
  await getField(page, 'Penales de Pumas: otro marcador').pressSequentially('11');
  await getButton(page, 'Guardar resultado').click();
  await getTab(page, 'Resultados').click();
  await expect(getCard(page, 'Osos contra Pumas')).toContainText('10 – 11 en penales');

  await getButton(page, 'Opciones del torneo').click();
  await getButton(page, 'Editar torneo').click();
  await selectOption(page, 'Estado', 'Finalizado');
  await getButton(page, 'Guardar').click();
  await expect(page.getByRole('region', { name: 'Campeón' })).toContainText('Pumas');
  await expectStandings(page, 'Grupo A', ['1 Osos 1 1 0 0 2 1 3', '2 Águilas 1 0 0 1 1 2 0']);
  await expectStandings(page, 'Grupo B', ['1 Pumas 1 1 0 0 3 0 3', '2 Zorros 1 0 0 1 0 3 0']);
});

test("today's result takes three taps, and so does its correction", async ({ server, openApp }) => {
  const admin = await createAdministrator(server);
  const { path, addMatch } = await createTestTournament(admin, ['Osos', 'Pumas']);
  await addMatch('Osos', 'Pumas', { startsAt: new Date().toISOString() });
  const page = await openApp(admin, `${path}?tab=matches`);

  await selectScore(page, 'Osos', 2);
  await selectScore(page, 'Pumas', 1);
  await getButton(page, 'Guardar resultado').click();
  await getTab(page, 'Resultados').click();
  await expect(getCard(page, 'Osos')).toContainText('2 – 1');

  await getButton(page, 'Corregir resultado').click();
  await selectScore(page, 'Pumas', 3);
  await getButton(page, 'Guardar resultado').click();
  await getTab(page, 'Posiciones').click();
  await expectStandings(page, 'Posiciones', ['1 Pumas 1 1 0 0 3 2 3', '2 Osos 1 0 0 1 2 3 0']);
});

test('a roster takes members and guests, and marks a player of another team', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/409/);
  const admin = await createAdministrator(server);
  const player = await createApprovedMember(server, { fullName: 'Inés Rojas' });
  const opponent = await createApprovedMember(server, { fullName: 'Raúl Soto' });
  const { path } = await createTestTournament(admin, [
    'Osos',
    { name: 'Pumas', memberIds: [opponent.id] },
  ]);
  const page = await openApp(admin, `${path}?tab=teams`);
  await getButton(getCard(page, 'Osos'), 'Opciones del equipo').click();
  await getButton(page, 'Editar equipo').click();
  await pickPlayer(page, 'Inés');
  await pickPlayer(page, 'Raúl');
  await getButton(page, 'Escribir un nombre').click();
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Completa este campo.')).toBeVisible();
  await getField(page, 'Jugador sin cuenta 1').fill('Tomás Lara');
  await getButton(page, 'Guardar').click();
  await expect(getText(page, 'Ya juega en otro equipo de este torneo.')).toBeVisible();
  await getButton(page, 'Quitar a Raúl Soto').click();
  await getButton(page, 'Guardar').click();
  await expect(getCard(page, 'Osos')).toContainText('2 jugadores');

  const playerPage = await openApp(player, path);
  await expect(playerPage.getByRole('row', { name: /tu equipo/ })).toContainText('Osos');
  await getTab(playerPage, 'Equipos').click();
  await expect(playerPage).toHaveURL(`${path}?tab=teams`);
  await expect(getCard(playerPage, 'Osos')).toContainText('Tomás Lara');
  await getButton(playerPage, /^Pumas/).click();
  await getButton(playerPage, /^Raúl Soto/).click();
  await expect(playerPage).toHaveURL(`/members/${opponent.id}`);
});

test("a follower's notification opens the results", async ({ server, openApp }) => {
  const member = await createApprovedMember(server);
  const { path, addMatch } = await createTestTournament(await createAdministrator(server), [
    'Osos',
    'Pumas',
  ]);
  const page = await openApp(member, path);
  await getButton(page, 'Seguir').click();
  await expect(getButton(page, 'Siguiendo')).toBeVisible();

  await addMatch('Osos', 'Pumas', { ...buildResult(4, 0), round: 2, venue: 'Cancha 1' });
  const [notification] = await member.listAll('/notifications');
  await page.goto(notification.targetRoute);
  await expect(page.getByRole('heading', { name: 'Fecha 2' })).toBeVisible();
  await expect(getCard(page, 'Osos')).toContainText(/10:00.*4 – 0.*Cancha 1/);
  await expect(getButton(page, /^(Opciones del|Corregir|Nuevo)/)).toHaveCount(0);
});

test('an administrator deletes a match, then its team, then the tournament', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/409/);
  const admin = await createAdministrator(server);
  const { addMatch } = await createTestTournament(admin, ['Osos', 'Pumas']);
  await addMatch('Osos', 'Pumas', buildResult(1, 0));
  const page = await openApp(admin, '/tournaments');
  await getButton(page, /^Copa de Exalumnos/).click();
  await getTab(page, 'Equipos').click();
  await deleteItem(page, getCard(page, 'Osos'), 'equipo');
  await expect(getText(page, /^No puedes eliminar un equipo que ya jugó/)).toBeVisible();

  await getTab(page, 'Partidos').click();
  await getTab(page, 'Resultados').click();
  await deleteItem(page, page, 'partido');
  await expect(getText(page, 'Aún no hay resultados')).toBeVisible();
  await getTab(page, 'Equipos').click();
  await deleteItem(page, getCard(page, 'Osos'), 'equipo');
  await expect(page.getByRole('article')).toHaveCount(1);
  await deleteItem(page, page, 'torneo');
  await expect(getText(page, 'Aún no hay torneos')).toBeVisible();
});
