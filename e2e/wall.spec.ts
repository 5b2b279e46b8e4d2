import { getAssetPath } from '@reencuentro/dev/assets/index';
import { createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createJpeg, uploadMedia } from '@reencuentro/dev/testing/media';

import { chooseFiles, confirmDialog, getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';
import { pinchScreen, swipeLeft } from './support/gestures';

const COMPOSER_LABEL = '¿Qué quieres compartir?';

test('a draft survives a failed upload, a restart, expired uploads and a lost response', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/, /400/);
  const member = await createApprovedMember(server);
  const page = await openApp(member, '/compose');
  await getField(page, COMPOSER_LABEL).fill('¿Cuál les gusta más?');
  await getButton(page, 'Agregar encuesta').click();
  await getField(page, 'Opción 1').fill('La primera');
  await getButton(page, 'Publicar').click();
  await expect(getText(page, 'Completa este campo.')).toBeVisible();
  await getField(page, 'Opción 2').fill('La segunda');

  await page.route('**/api/media', (route) => route.abort(), { times: 1 });
  // Over the server's limit unless the app resizes it.
  const buffer = Buffer.concat([await createJpeg(4000, 3000), Buffer.alloc(11 * 1024 * 1024)]);
  await chooseFiles(page, 'Agregar fotos', { name: 'patio.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Reintentar foto 1').click();
  await chooseFiles(page, 'Agregar fotos', getAssetPath('display-p3.heic'));
  await expect(getText(page, 'Foto lista')).toHaveCount(2);

  await server.database.deleteFrom('media').execute();
  await page.reload();
  await expect(getField(page, COMPOSER_LABEL)).toHaveValue('¿Cuál les gusta más?');
  await page.route('**/api/posts', async (route) => {
    const response = await route.fetch();
    await (response.status() === 201 ? route.abort() : route.fulfill({ response }));
  });
  await getButton(page, 'Publicar').click();
  await expect(getText(page, 'No hay conexión.')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await getButton(page, 'Publicar').click();
  await expect(getButton(page, 'Ver foto 2 de 2')).toBeVisible();
  expect(await member.listAll('/posts')).toMatchObject([
    { media: [{ width: 2048 }, { width: 64 }], poll: { isClosed: false } },
  ]);
});

test('the photo viewer follows pinch, swipe, double tap and keys', async ({ server, openApp }) => {
  const member = await createApprovedMember(server);
  const uploads = await Promise.all([1, 2, 3].map(() => uploadMedia(member)));
  await member.call('POST', '/posts', { text: 'Fotos', mediaKeys: uploads.map(({ key }) => key) });
  const page = await openApp(member);
  const getPhotoWidth = async (name) =>
    Math.round((await page.getByAltText(name).last().boundingBox())?.width ?? 0);

  await getButton(page, 'Ver foto 1 de 3').click();
  await expect.poll(() => getPhotoWidth('Foto 1')).toBe(390);
  await swipeLeft(page);
  await expect(getText(page, '2 de 3')).toBeVisible();
  await pinchScreen(page, 80, 280);
  await expect.poll(() => getPhotoWidth('Foto 2')).toBeGreaterThan(700);

  await page.keyboard.press('ArrowRight');
  await expect(getText(page, '3 de 3')).toBeVisible();
  await expect(async () => {
    await page.mouse.dblclick(195, 422, { delay: 30 });
    await expect.poll(() => getPhotoWidth('Foto 3'), { timeout: 1500 }).toBeGreaterThan(700);
  }).toPass();
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL('/');
});

test('a like shows at once and rolls back when it fails', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  const member = await createApprovedMember(server);
  await member.call('POST', '/posts', { text: 'Mira www.example.com, <b>hoy</b>' });
  const page = await openApp(member);
  await expect(page.getByRole('link')).toHaveAttribute('href', 'https://www.example.com');
  await expect(page.getByRole('article')).toContainText('<b>hoy</b>');

  const heldRoute = new Promise((resolve) => page.route('**/like', resolve));
  await getButton(page, 'Me gusta, 0').click();
  await expect(getButton(page, 'Quitar me gusta, 1')).toBeVisible();
  await (await heldRoute).abort();
  await expect(getButton(page, 'Me gusta, 0')).toBeVisible();
});

test('a notification whose post was deleted says so and leaves no stale entry', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/404/);
  const [author, commenter] = await Promise.all([
    createApprovedMember(server),
    createApprovedMember(server),
  ]);
  const post = await author.call('POST', '/posts', { text: 'Hola' });
  await author.call('POST', '/notifications/read-all');
  await commenter.call('POST', `/posts/${post.id}/comments`, { text: 'Saludos' });
  const page = await openApp(author);
  await getButton(page, 'Notificaciones, 1 sin leer').click();
  await expect(getButton(page, /comentó tu publicación/)).toBeVisible();

  await author.call('DELETE', `/posts/${post.id}`);
  await getButton(page, /comentó tu publicación/).click();
  await expect(getText(page, 'Esta publicación ya no está disponible')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, /Tu solicitud fue aprobada/)).toBeVisible();
  await expect(getButton(page, /comentó tu publicación/)).toBeHidden();
  await page.goBack();
  await expect(getButton(page, 'Ver notificaciones')).toBeVisible();
  await expect(getText(page, 'Sé la primera persona en publicar')).toBeVisible();
});

test('a member filters by class, shares a post and deletes it', async ({ server, openApp }) => {
  const member = await createApprovedMember(server);
  const post = await member.call('POST', '/posts', { text: 'De 2005' });
  await (
    await createApprovedMember(server, { gradYear: 1980 })
  ).call('POST', '/posts', { text: 'De 1980' });
  const page = await openApp(member, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(page.getByRole('article')).toHaveCount(2);
  await page.getByRole('tab', { name: 'Mi promoción' }).click();
  await expect(page.getByRole('article')).toHaveText([/De 2005/]);

  await getButton(page, 'Compartir').click();
  await expect(getText(page, 'Enlace copiado')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Ana Pérez en Reencuentro: De 2005\n${server.url}/posts/${post.id}`,
  );

  await getButton(page, 'Opciones de la publicación').click();
  await getButton(page, 'Eliminar publicación').click();
  await confirmDialog(page, 'Eliminar');
  await expect(getText(page, 'Sé la primera persona en publicar')).toBeVisible();
});

test('scrolling loads every page of the feed', async ({ server, openApp }) => {
  const member = await createApprovedMember(server);
  await member.call('POST', '/posts', { text: 'La más antigua' });
  await Promise.all(
    Array.from({ length: 69 }, () => member.call('POST', '/posts', { text: 'Hola' })),
  );
  const page = await openApp(member);
  await page.getByRole('article').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getText(page, 'La más antigua')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(await page.getByRole('article').count()).toBeLessThan(40);
});
