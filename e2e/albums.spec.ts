import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';
import { createJpeg } from '@reencuentro/dev/testing/media';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';

import {
  chooseFiles,
  confirmDialog,
  getButton,
  getField,
  getText,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import { getPhoto } from './support/photos';

async function selectPhotoAction(page, label) {
  await getButton(page, 'Opciones de la foto').click();
  await getButton(page, label).click();
}

test('the office uploads photos, retries only the failure, edits them and publishes', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/api\/media$/);
  const member = await createApprovedMember(server);
  const page = await openApp(await createAdministrator(server), '/albums');
  await getButton(page, 'Crear álbum').click();
  await getField(page, 'Título').fill('Gala');
  await selectOption(page, 'Año de las fotos', '2005');
  await getButton(page, 'Continuar').click();

  let uploadCount = 0;
  await page.route('**/api/media', (route) => {
    uploadCount += 1;
    if (uploadCount === 1) return route.abort();
    if (uploadCount === 2) return route.fulfill({ status: 429, json: { code: 'rate_limited' } });
    return route.continue();
  });
  const files = await Promise.all(
    [301, 302, 303, 304, 305].map(async (width) => ({
      name: `${width}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await createJpeg(width),
    })),
  );
  await chooseFiles(page, 'Agregar fotos', files);
  await expect(getText(page, '4 de 5 fotos subidas')).toBeVisible();
  await getButton(page, 'Reintentar').click();
  await expect(getButton(page, 'Foto 5')).toBeVisible();
  await getButton(page, 'Foto 2').click();
  expect(uploadCount).toBe(7);

  await selectPhotoAction(page, 'Eliminar foto');
  await confirmDialog(page, 'Eliminar');
  await expect(getText(page, '2 de 4')).toBeVisible();
  await selectPhotoAction(page, 'Editar pie de foto');
  await getField(page, 'Pie de foto').fill('El brindis');
  await confirmDialog(page, 'Guardar');
  await expect(getPhoto(page, 'El brindis')).toBeInViewport({ ratio: 0.99 });
  await selectPhotoAction(page, 'Usar como portada');
  await expect(getText(page, 'Portada actualizada.')).toBeVisible();
  await page.goBack();

  expect(await member.listAll('/albums')).toEqual([]);
  await getButton(page, 'Publicar álbum').click();
  await confirmDialog(page, 'Publicar');
  await expect(getText(page, 'Álbum publicado.')).toBeVisible();
  const [album] = await member.listAll('/albums');
  expect(album).toMatchObject({ title: 'Gala', year: 2005, cover: { width: 303 } });
  expect(await member.listAll(`/albums/${album.id}/photos`)).toMatchObject([
    { width: 301 },
    { width: 303, caption: 'El brindis' },
    { width: 304 },
    { width: 305 },
  ]);
  await waitForJobs(server);
  const notifications = await member.listAll('/notifications');
  expect(notifications.filter(({ category }) => category === 'gallery')).toHaveLength(1);
});

test('the viewer swipes past a page boundary and its URL survives a reload', async ({
  server,
  openApp,
}) => {
  const admin = await createAdministrator(server);
  const { albumPath, photos } = await createTestAlbum(admin, 22);
  const page = await openApp(
    await createApprovedMember(server),
    `${albumPath}/photos/${photos[13].id}`,
  );
  for (let photoNumber = 14; photoNumber <= 20; photoNumber += 1) {
    await expect(getText(page, `${photoNumber} de 22`)).toBeVisible();
    await expect(getPhoto(page, `Recuerdo ${photoNumber}`)).toBeInViewport({
      ratio: 0.99,
    });
    await swipeLeft(page);
  }
  await expect(page).toHaveURL(`${albumPath}/photos/${photos[20].id}`);
  await page.reload();
  await expect(getPhoto(page, 'Recuerdo 21')).toBeInViewport({ ratio: 0.99 });

  await admin.call('DELETE', `/photos/${photos[20].id}`);
  await page.reload();
  await expect(getText(page, 'Esta foto ya no está disponible')).toBeVisible();
});

test("deleting the last photo of the grid's second page shows the one before it", async ({
  server,
  openApp,
}) => {
  const admin = await createAdministrator(server);
  const page = await openApp(admin, (await createTestAlbum(admin, 22)).albumPath);
  await getButton(page, /^Foto 22 /).click();
  await expect(getPhoto(page, 'Recuerdo 22')).toBeInViewport({ ratio: 0.99 });
  await selectPhotoAction(page, 'Eliminar foto');
  await confirmDialog(page, 'Eliminar');

  await expect(getPhoto(page, 'Recuerdo 21')).toBeInViewport({ ratio: 0.99 });
  await getButton(page, 'Cerrar').click();
  await expect(getButton(page, /^Foto 21 /)).toBeInViewport();
  await expect(getText(page, '21 fotos')).toBeVisible();
});
