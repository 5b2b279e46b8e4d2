import { getAssetPath, readAsset } from '@reencuentro/dev/assets/index';
import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { createTestTournament } from '@reencuentro/dev/testing/tournaments';

import { chooseFiles, getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';

async function createCommunity(server) {
  const member = await createApprovedMember(server);
  const { id: tournamentId, path } = await createTestTournament(await createAdministrator(server));
  async function addPost(assetName) {
    const mediaKeys = assetName
      ? [(await uploadMedia(member, await readAsset(assetName))).key]
      : [];
    await member.call('POST', '/posts', { text: 'Gol', tournamentId, mediaKeys });
  }
  return { member, addPost, path: `${path}?tab=community` };
}

function readVideoProperty(page, name) {
  return page.locator('video').evaluate((video, propertyName) => video[propertyName], name);
}

test('a member uploads, plays, likes and comments on a video; a 75 s one is refused', async ({
  server,
  openApp,
}) => {
  const { member, path } = await createCommunity(server);
  const page = await openApp(member, path);
  const videoRequests = [];
  page.on(
    'request',
    (request) =>
      request.resourceType() === 'media' &&
      request.url().startsWith('http') &&
      videoRequests.push(request),
  );

  await getButton(page, 'Publicar').click();
  await getField(page, '¿Qué quieres compartir?').fill('¡Golazo!');
  await chooseFiles(page, 'Agregar video', getAssetPath('plain-75s.mp4'));
  await expect(getText(page, 'El video puede durar hasta 60 segundos.')).toBeVisible();
  await chooseFiles(page, 'Agregar video', getAssetPath('fragmented-59s.mp4'));
  await expect(getText(page, 'Video listo')).toBeVisible();
  await getButton(page, 'Quitar video').click();
  await chooseFiles(page, 'Agregar video', getAssetPath('goal.mp4'));
  await getButton(page, 'Quitar video').waitFor();
  await getButton(page, 'Publicar').click();

  await expect(page.getByRole('article')).toContainText('¡Golazo!');
  await expect(
    getButton(page, 'Reproducir video').locator('img[src*="/api/media/"]'),
  ).toBeVisible();
  expect(videoRequests).toEqual([]);
  await getButton(page, 'Reproducir video').click();
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeGreaterThan(0);

  await getButton(page, 'Me gusta, 0').click();
  await getButton(page, '0 comentarios').click();
  await getField(page, 'Escribe un comentario').fill('Al ángulo');
  await getButton(page, 'Enviar comentario').click();
  await expect(getButton(page, '1 comentario')).toBeVisible();
  await expect(getButton(page, 'Quitar me gusta, 1')).toBeVisible();
});

test('one video plays at a time and pauses off screen', async ({ server, openApp }) => {
  const { member, addPost, path } = await createCommunity(server);
  for (const assetName of [...Array(10), 'goal.mp4', 'fragmented-59s.mp4'])
    await addPost(assetName);
  const page = await openApp(member, path);

  await getButton(page, 'Reproducir video').nth(1).click();
  await expect(page.locator('video')).toHaveCount(1);
  await getButton(page, 'Reproducir video').click();
  await expect.poll(() => readVideoProperty(page, 'videoWidth')).toBe(64);
  await expect.poll(() => readVideoProperty(page, 'paused')).toBe(false);

  await page.mouse.wheel(0, 1000);
  await expect.poll(() => readVideoProperty(page, 'paused')).toBe(true);
});

test('a video whose codec the browser lacks gets a message', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  // react-native-video leaves the rejection of play() unhandled.
  expectedConsoleErrors.push(/no supported source/);
  const { member, addPost, path } = await createCommunity(server);
  await addPost('hevc.mp4');
  const page = await openApp(member, path);
  await getButton(page, 'Reproducir video').click();

  // Chromium decodes HEVC only with hardware support.
  const hasCodec = await page.evaluate(() =>
    MediaSource.isTypeSupported('video/mp4; codecs="hvc1.1.6.L93.B0"'),
  );
  await expect(
    hasCodec ? page.locator('video') : getText(page, /no puede reproducir el formato/),
  ).toBeVisible();
});
