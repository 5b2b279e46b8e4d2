import { once } from 'node:events';

import { readAsset } from '@reencuentro/dev/assets/index';
import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import {
  createFileForm,
  createJpeg,
  downloadMedia,
  listStoredFiles,
  uploadMedia,
} from '@reencuentro/dev/testing/media';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

import { SHUTDOWN_TIMEOUT_MS } from '#http/shutdown';
import { createServer } from '#server';

import { expireUploadsJob } from './jobs';

const HOUR_MS = 60 * 60 * 1000;

async function getStatus(url) {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}

async function createPhotoPost(server) {
  const [author, reader, admin] = await Promise.all([
    createApprovedMember(server),
    createApprovedMember(server),
    createAdministrator(server),
  ]);
  const { key } = await uploadMedia(author);
  const post = await author.call('POST', '/posts', { text: '', mediaKeys: [key] });
  const getUrl = async (member) => (await member.call('GET', `/posts/${post.id}`)).media[0].url;
  return {
    author,
    reader,
    admin,
    post,
    key,
    readerUrl: await getUrl(reader),
    adminUrl: await getUrl(admin),
  };
}

test('a rotated video stays portrait, starts fast and loses its location', async ({ server }) => {
  const original = await readAsset('rotated-with-location.mov');
  const video = await uploadMedia(await createApprovedMember(server), original);
  const contents = await downloadMedia(video.url);

  expect(video).toMatchObject({ width: 48, height: 64 });
  expect([original, contents].map((file) => file.includes('-33.4489'))).toEqual([true, false]);
  expect([original, contents].map((file) => file.indexOf('moov') < file.indexOf('mdat'))).toEqual([
    false,
    true,
  ]);
});

test('a fragmented 59 s video is accepted and served in byte ranges', async ({ server }) => {
  const { url } = await uploadMedia(
    await createApprovedMember(server),
    await readAsset('fragmented-59s.mp4'),
  );
  const contents = await downloadMedia(url);

  for (const [range, expectedStatus, expectedBytes] of [
    ['0-1', 206, contents.subarray(0, 2)],
    ['-100', 206, contents.subarray(-100)],
    [`${contents.length}-`, 416, Buffer.alloc(0)],
  ]) {
    const response = await fetch(url, { headers: { range: `bytes=${range}` } });
    expect(response.status).toBe(expectedStatus);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(expectedBytes);
  }
});

test('an upload over 100 MB gets 413', async ({ server }) => {
  const member = await createApprovedMember(server);
  for (const excessBytes of [1, 1024 * 1024]) {
    const response = await member.request(
      'POST',
      '/media',
      createFileForm(Buffer.alloc(100 * 1024 * 1024 + excessBytes)),
    );
    expect(response.status).toBe(413);
  }
});

test('a repeated Idempotency-Key returns the first upload', async ({ server }) => {
  const member = await createApprovedMember(server);
  const sendUpload = async () =>
    member.call('POST', '/media', createFileForm(await createJpeg()), { 'idempotency-key': 'a' });
  expect((await sendUpload()).key).toBe((await sendUpload()).key);
});

test('a key attaches once, for its uploader, and a video never to the wall', async ({ server }) => {
  const { author, reader, key } = await createPhotoPost(server);
  const otherUpload = await uploadMedia(reader);
  const video = await uploadMedia(author, await readAsset('goal.mp4'));
  for (const mediaKey of [key, otherUpload.key, video.key]) {
    expect(
      (await author.request('POST', '/posts', { text: 'Hola', mediaKeys: [mediaKey] })).status,
    ).toBe(400);
  }
});

test('a signed URL fails when altered or expired', async ({ server }) => {
  const { reader, admin, readerUrl } = await createPhotoPost(server);
  expect(await getStatus(readerUrl)).toBe(200);
  expect(await getStatus(readerUrl.replace(reader.id, admin.id))).toBe(403);
  expect(await getStatus(readerUrl.split('?')[0])).toBe(403);
  server.clock.advanceTime(2 * HOUR_MS);
  expect(await getStatus(readerUrl)).toBe(403);
  expect(server.logLines.join()).not.toContain(new URL(readerUrl).searchParams.get('signature'));
});

test('a signed URL follows the visibility of its post and the status of its viewer', async ({
  server,
}) => {
  const { reader, admin, post, readerUrl, adminUrl } = await createPhotoPost(server);
  const setHidden = (hidden) =>
    server.database.updateTable('posts').set({ hidden }).where('id', '=', post.id).execute();

  await setHidden(true);
  expect([await getStatus(readerUrl), await getStatus(adminUrl)]).toEqual([404, 200]);
  await setHidden(false);
  expect(await getStatus(readerUrl)).toBe(200);
  await admin.call('POST', `/admin/users/${reader.id}/suspend`, { reason: 'Insultos' });
  expect(await getStatus(readerUrl)).toBe(404);
});

test('an unattached upload expires, and an attached one is deleted with its post', async ({
  startServer,
}) => {
  const server = await startServer();
  const { author, post, key, readerUrl } = await createPhotoPost(server);
  await uploadMedia(author);

  await expireUploadsJob.run({
    ...server.context,
    clock: { now: () => new Date(Date.now() + 25 * HOUR_MS) },
  });
  await waitForJobs(server);
  expect((await listStoredFiles(server)).map((name) => name.split('.')[0])).toEqual([
    key,
    key,
    key,
  ]);

  await author.call('DELETE', `/posts/${post.id}`);
  expect(await getStatus(readerUrl)).toBe(404);
  await waitForJobs(server);
  expect(await listStoredFiles(server)).toEqual([]);
});

test('a server finishes a running upload and then stops, despite keep-alive', async ({
  server,
}) => {
  const { token } = await createApprovedMember(server);
  const secondServer = await createServer(server.context);
  const upload = uploadMedia(new ApiClient(await secondServer.start(), token));
  await once(secondServer.app.server, 'request');

  const startTime = performance.now();
  await secondServer.stop();
  expect(performance.now() - startTime).toBeLessThan(SHUTDOWN_TIMEOUT_MS);
  expect(await upload).toMatchObject({ width: 320 });
});
