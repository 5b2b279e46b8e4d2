import { randomUUID } from 'node:crypto';

import { readAsset } from '@reencuentro/dev/assets/index';
import { createAdministrator } from '@reencuentro/dev/testing/accounts';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { createTestTournament } from '@reencuentro/dev/testing/tournaments';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

test("a video post shows in its tournament's feed only, and is deleted with it", async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const { id: tournamentId, path } = await createTestTournament(admin);
  const [video, photo] = await Promise.all([
    uploadMedia(admin, await readAsset('goal.mp4')),
    uploadMedia(admin),
  ]);
  const sendPost = (fields) =>
    admin.request('POST', '/posts', {
      text: 'Gol',
      tournamentId,
      mediaKeys: [video.key],
      ...fields,
    });

  expect((await sendPost({ mediaKeys: [video.key, photo.key] })).status).toBe(400);
  expect((await sendPost({ tournamentId: randomUUID() })).status).toBe(404);
  const { body: post } = await sendPost({ posterKey: photo.key });
  expect(await admin.listAll(`/posts?tournamentId=${tournamentId}`)).toMatchObject([
    { scope: 'tournament', mediaType: 'video', mediaKeys: [video.key], poster: { key: photo.key } },
  ]);
  expect(await admin.listAll('/posts')).toEqual([]);

  await admin.call('DELETE', path);
  expect((await admin.request('GET', `/posts/${post.id}`)).status).toBe(404);
  expect((await fetch(video.url)).status).toBe(404);
});
