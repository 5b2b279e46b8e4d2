import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';
import { listStoredFiles, uploadMedia } from '@reencuentro/dev/testing/media';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

async function listValues(client, path, fieldName) {
  return (await client.listAll(path)).map((item) => item[fieldName]);
}

test('albums list by year, and a draft only for administrators', async ({ startServer }) => {
  const server = await startServer();
  const [admin, member] = await Promise.all([
    createAdministrator(server),
    createApprovedMember(server),
  ]);
  for (const year of [1998, 2020, 2005, 2020]) await createTestAlbum(admin, 0, { year });
  const { albumPath } = await createTestAlbum(admin, 1, { year: 2010, isDraft: true });

  expect(await listValues(admin, '/albums', 'year')).toEqual([2020, 2020, 2010, 2005, 1998]);
  expect(await listValues(member, '/albums', 'year')).toEqual([2020, 2020, 2005, 1998]);
  expect(await listValues(member, '/albums?year=2005', 'year')).toEqual([2005]);
  expect(await member.listAll('/albums?year=')).toEqual(await member.listAll('/albums'));
  expect(await member.call('GET', '/albums/years')).toEqual({ years: [2020, 2005, 1998] });
  for (const path of [albumPath, `${albumPath}/photos`])
    expect((await member.request('GET', path)).status).toBe(404);
});

test('members get one notification per publication, however many photos or requests', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const member = await createApprovedMember(server);
  const { albumPath } = await createTestAlbum(admin, 5, { title: 'Gala', isDraft: true });
  async function listNotificationTitles() {
    await waitForJobs(server);
    const notifications = await member.listAll('/notifications');
    return notifications.filter(({ category }) => category === 'gallery').map(({ title }) => title);
  }
  async function publishConcurrently() {
    await Promise.all([1, 2, 3].map(() => admin.call('POST', `${albumPath}/publish`)));
    return listNotificationTitles();
  }

  expect(await publishConcurrently()).toEqual(['Nuevo álbum: Gala']);
  await admin.call('POST', `${albumPath}/photos`, { key: (await uploadMedia(admin)).key });
  expect(await publishConcurrently()).toEqual(['Fotos nuevas: Gala', 'Nuevo álbum: Gala']);
  await admin.call('DELETE', albumPath);
  expect(await listNotificationTitles()).toEqual([]);
});

test('an empty draft cannot be published', async ({ server }) => {
  const admin = await createAdministrator(server);
  const { albumPath } = await createTestAlbum(admin, 0, { isDraft: true });
  expect((await admin.request('POST', `${albumPath}/publish`)).body.code).toBe('album_empty');
});

test('photos page in position order, and a repeated request adds one photo', async ({ server }) => {
  const admin = await createAdministrator(server);
  const { albumPath, photos } = await createTestAlbum(admin, 22);
  const { key } = await uploadMedia(admin);
  await Promise.all(
    [1, 2].map(() =>
      admin.call('POST', `${albumPath}/photos`, { key }, { 'idempotency-key': 'retry' }),
    ),
  );

  expect(await listValues(admin, `${albumPath}/photos`, 'key')).toEqual([
    ...photos.map((photo) => photo.key),
    key,
  ]);
  expect(await admin.call('GET', albumPath)).toMatchObject({ photoCount: 23, nextPosition: 23 });
  expect((await admin.request('POST', `${albumPath}/photos`, { key })).status).toBe(400);
});

test("coverKey is an upload on creation and one of the album's photos afterwards", async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const { key } = await uploadMedia(admin);
  const album = await admin.call('POST', '/albums', { title: 'Gala', year: 2020, coverKey: key });
  expect(album).toMatchObject({
    coverKey: key,
    photoCount: 1,
    isDraft: false,
    hasUnannouncedPhotos: false,
  });

  const { albumPath, photos } = await createTestAlbum(admin, 2);
  expect((await admin.request('PATCH', albumPath, { coverKey: key })).status).toBe(400);
  await admin.call('PATCH', albumPath, { coverKey: photos[1].key });
  expect((await admin.call('PATCH', albumPath, {})).coverKey).toBe(photos[1].key);
  await admin.call('DELETE', `/photos/${photos[1].id}`);
  expect(await admin.call('GET', albumPath)).toMatchObject({
    coverKey: photos[0].key,
    photoCount: 1,
  });
  expect((await fetch(photos[1].url)).status).toBe(404);
});

test('a caption can be changed and removed', async ({ server }) => {
  const admin = await createAdministrator(server);
  const { albumPath, photos } = await createTestAlbum(admin, 3);
  await admin.call('PATCH', `/photos/${photos[0].id}`, { caption: 'El brindis' });
  await admin.call('PATCH', `/photos/${photos[1].id}`, { caption: ' ' });
  await admin.call('PATCH', `/photos/${photos[2].id}`, {});
  expect(await listValues(admin, `${albumPath}/photos`, 'caption')).toEqual([
    'El brindis',
    null,
    'Recuerdo 3',
  ]);
});

test('a hidden photo leaves the list, the count and the cover, and returns whole', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const { albumPath, photos } = await createTestAlbum(admin, 2);
  const [firstPhoto, coverPhoto] = photos;
  await admin.call('PATCH', albumPath, { coverKey: coverPhoto.key });
  async function setCoverHidden(hidden) {
    await server.database
      .updateTable('photos')
      .set({ hidden })
      .where('id', '=', coverPhoto.id)
      .execute();
    const { coverKey, photoCount } = await admin.call('GET', albumPath);
    const captions = await listValues(admin, `${albumPath}/photos`, 'caption');
    return { coverKey, photoCount, captions };
  }

  expect(await setCoverHidden(true)).toEqual({
    coverKey: firstPhoto.key,
    photoCount: 1,
    captions: ['Recuerdo 1'],
  });
  expect(await setCoverHidden(false)).toEqual({
    coverKey: coverPhoto.key,
    photoCount: 2,
    captions: ['Recuerdo 1', 'Recuerdo 2'],
  });
});

test("an album's files outlive their uploader and are deleted with the album", async ({
  startServer,
}) => {
  const server = await startServer();
  const uploader = await createAdministrator(server);
  const { albumPath, photos } = await createTestAlbum(uploader, 2);
  await uploader.call('PATCH', albumPath, { coverKey: photos[1].key });
  await server.database.deleteFrom('users').where('id', '=', uploader.id).execute();
  await waitForJobs(server);

  const admin = await createAdministrator(server);
  const urls = await listValues(admin, `${albumPath}/photos`, 'url');
  expect(await Promise.all(urls.map(async (url) => (await fetch(url)).status))).toEqual([200, 200]);
  await admin.call('DELETE', albumPath);
  await waitForJobs(server);
  expect(await listStoredFiles(server)).toEqual([]);
});
