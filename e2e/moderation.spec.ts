import { readAsset } from '@reencuentro/dev/assets/index';
import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { moderateItem } from '@reencuentro/dev/testing/moderation';
import { publishOpportunity } from '@reencuentro/dev/testing/opportunities';
import { createTestTournament } from '@reencuentro/dev/testing/tournaments';

import { confirmDialog, getButton, getField, getTab, getText } from './support/actions';
import { expect, test } from './support/fixtures';

async function chooseMenuItem(page, subject, label) {
  await getButton(page, `Opciones ${subject}`).click();
  await confirmDialog(page, label);
}

async function sendReport(page, category) {
  await page.getByRole('radio', { name: category }).click();
  await getButton(page, 'Enviar reporte').click();
  await expect(getText(page, /revisará tu reporte/)).toBeVisible();
}

test('a reported post is hidden from the queue and restored', async ({ server, openApp }) => {
  await (await createApprovedMember(server)).call('POST', '/posts', { text: 'Gana dinero' });
  const memberPage = await openApp(await createApprovedMember(server));
  await chooseMenuItem(memberPage, 'de la publicación', 'Reportar');
  await getField(memberPage, 'Detalles (opcional)').fill('Pide transferencias');
  await getButton(memberPage, 'Enviar reporte').click();
  await expect(getText(memberPage, 'Elige un motivo.')).toBeVisible();
  await sendReport(memberPage, 'Spam o estafa');

  const page = await openApp(await createAdministrator(server), '/admin/reports');
  await expect(getText(page, 'Spam o estafa: Pide transferencias')).toBeVisible();
  await getButton(page, 'Ocultar').click();
  await expect(getText(page, 'No hay reportes pendientes')).toBeVisible();
  await memberPage.reload();
  await expect(getText(memberPage, /primer.* en publicar/)).toBeVisible();

  await getTab(page, 'Ocultos').click();
  await page.waitForURL(/status=hidden/);
  await page.reload();
  await getButton(page, 'Restaurar').click();
  await expect(getText(page, 'No hay contenido oculto')).toBeVisible();
  await memberPage.reload();
  await expect(getText(memberPage, 'Gana dinero')).toBeVisible();
});

test('an administrator dismisses a reported opportunity and suspends a reported member', async ({
  server,
  openApp,
}) => {
  const author = await createApprovedMember(server, { fullName: 'Bruno Soto' });
  const { id } = await publishOpportunity(author);
  const memberPage = await openApp(await createApprovedMember(server), `/opportunities/${id}`);
  await chooseMenuItem(memberPage, 'de la oportunidad', 'Reportar');
  await sendReport(memberPage, 'Otro motivo');
  await memberPage.goto(`/members/${author.id}`);
  await chooseMenuItem(memberPage, 'del perfil', 'Reportar');
  await sendReport(memberPage, 'Suplantación');

  const page = await openApp(await createAdministrator(server), '/admin/reports');
  await getButton(page, 'Descartar').first().click();
  await expect(getTab(page, 'Abiertos (1)')).toBeVisible();
  await getButton(page, 'Suspender').click();
  await getField(page, 'Motivo').fill('Cuenta falsa');
  await confirmDialog(page, 'Suspender');
  await expect(getText(page, 'No hay reportes pendientes')).toBeVisible();
  expect((await author.request('GET', '/me')).body.status).toBe('suspended');
});

test('an administrator hides a comment directly and plays a hidden video', async ({
  server,
  openApp,
}) => {
  const admin = await createAdministrator(server);
  const author = await createApprovedMember(server);
  const post = await author.call('POST', '/posts', {
    tournamentId: (await createTestTournament(admin)).id,
    mediaKeys: [(await uploadMedia(author, await readAsset('goal.mp4'))).key],
  });
  await author.call('POST', `/posts/${post.id}/comments`, { text: 'Qué malos son' });
  const page = await openApp(admin, `/posts/${post.id}`);
  await chooseMenuItem(page, 'del comentario', 'Ocultar a la comunidad');
  await confirmDialog(page, 'Ocultar');
  await expect(getText(page, 'Aún no hay comentarios')).toBeVisible();

  await page.goto('/admin/reports');
  await moderateItem(admin, 'hide', 'post', post);
  await getTab(page, 'Ocultos').click();
  await expect(getText(page, 'Qué malos son')).toBeVisible();
  await getButton(page, 'Reproducir video').click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a photo is reported and hidden from the viewer', async ({ server, openApp }) => {
  const admin = await createAdministrator(server);
  const { albumPath, photos } = await createTestAlbum(admin, 2);
  const photoPath = `${albumPath}/photos/${photos[0].id}`;
  const memberPage = await openApp(await createApprovedMember(server), photoPath);
  await chooseMenuItem(memberPage, 'de la foto', 'Reportar');
  await sendReport(memberPage, 'Pone en riesgo a un menor');

  const page = await openApp(admin, '/admin/reports');
  await chooseMenuItem(page, 'del reporte', 'Ver en la comunidad');
  await chooseMenuItem(page, 'de la foto', 'Ocultar a la comunidad');
  await confirmDialog(page, 'Ocultar');
  await expect(page.getByRole('heading', { name: '1 de 1' })).toBeVisible();
  await expect(getText(page, 'Recuerdo 2')).toBeVisible();
});

test("a block drops the member's posts without a reload, and can be undone", async ({
  server,
  openApp,
}) => {
  const author = await createApprovedMember(server, { fullName: 'Bruno Soto' });
  await author.call('POST', '/posts', { text: 'Otra vez yo' });
  const page = await openApp(await createApprovedMember(server));
  await chooseMenuItem(page, 'de la publicación', 'Bloquear a Bruno Soto');
  // The feed's next request is never answered, so only the cache can drop the post.
  await page.route('**/api/posts', () => {}, { times: 1 });
  await confirmDialog(page, 'Bloquear');
  await expect(getText(page, 'Otra vez yo')).toBeHidden();

  await page.goto('/account');
  await getButton(page, 'Personas bloqueadas').click();
  await getButton(page, 'Desbloquear a Bruno Soto').click();
  await confirmDialog(page, 'Desbloquear');
  await expect(getText(page, 'No has bloqueado a nadie')).toBeVisible();
  await getButton(page, 'Volver').click();
  await getButton(page, 'Volver').click();
  await expect(getText(page, 'Otra vez yo')).toBeVisible();
});
