import { randomUUID } from 'node:crypto';

import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { moderateItem, reportItem } from '@reencuentro/dev/testing/moderation';
import { publishOpportunity } from '@reencuentro/dev/testing/opportunities';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { millisecondsInHour } from 'date-fns/constants';
import { expect } from 'vitest';

async function createParticipants(server) {
  const admin = await createAdministrator(server);
  const author = await createApprovedMember(server, {
    bio: 'Vendo de todo',
    company: 'Ofertas SA',
  });
  const reporter = await createApprovedMember(server, { fullName: 'Rosa Lagos' });
  const post = await author.call('POST', '/posts', { text: 'Gana dinero' });
  const findCase = async ({ id }, status = 'open') =>
    (await admin.listAll(`/admin/reports?status=${status}`)).find((item) => item.id === id);
  return { admin, author, reporter, post, findCase };
}

test('the queue shows the content of each target type', async ({ server }) => {
  const { admin, author, reporter, findCase } = await createParticipants(server);
  const { key } = await uploadMedia(author);
  const post = await author.call('POST', '/posts', {
    text: '¿Quién sobra?',
    mediaKeys: [key],
    poll: { options: ['Luis', 'Eva'], durationDays: 1 },
  });
  const comment = await author.call('POST', `/posts/${post.id}/comments`, { text: 'Los dos' });
  const [photo] = (await createTestAlbum(admin, 1)).photos;
  const expectedCases = [
    [
      'post',
      post,
      { text: '¿Quién sobra?', details: ['Luis', 'Eva'], media: [{ key, kind: 'photo' }] },
    ],
    [
      'comment',
      comment,
      { text: 'Los dos', author: { id: author.id }, targetRoute: `/posts/${post.id}` },
    ],
    ['photo', photo, { text: 'Recuerdo 1', author: null, media: [{ key: photo.key }] }],
    ['opportunity', await publishOpportunity(author), { title: 'Analista de datos' }],
    ['user', author, { text: 'Vendo de todo', details: ['Ofertas SA', 'Santiago'] }],
  ];

  for (const [targetType, item, expectedContent] of expectedCases) {
    const { id, createdAt } = await reportItem(reporter, targetType, item, 'Ofensivo');
    expect(await findCase(item)).toMatchObject({
      ...expectedContent,
      targetType,
      reports: [{ id, createdAt, reason: 'Ofensivo', reporterName: 'Rosa Lagos' }],
    });
  }
});

test('concurrent and repeated reports give one case with one report per member', async ({
  server,
}) => {
  const { reporter, post, findCase } = await createParticipants(server);
  const otherReporter = await createApprovedMember(server);
  const reports = await Promise.all(
    [reporter, otherReporter, reporter, otherReporter].map((member) =>
      reportItem(member, 'post', post),
    ),
  );

  expect(new Set(reports.map(({ id }) => id)).size).toBe(2);
  expect((await findCase(post)).reportCount).toBe(2);
});

test('POST /reports returns 404 for an item that the caller cannot see', async ({ server }) => {
  const { admin, author, reporter, post } = await createParticipants(server);
  const comment = await admin.call('POST', `/posts/${post.id}/comments`, { text: 'Hola' });
  await moderateItem(admin, 'hide', 'post', post);
  await author.call('PUT', `/blocks/${reporter.id}`);
  const invisibleTargets = [
    ['post', post],
    ['post', { id: randomUUID() }],
    ['post', admin],
    ['comment', comment],
    ['photo', (await createTestAlbum(admin, 1, { isDraft: true })).photos[0]],
    ['opportunity', await publishOpportunity(author)],
    ['user', await createApplicant(server)],
  ];

  for (const [targetType, item] of invisibleTargets) {
    await expect(reportItem(reporter, targetType, item)).rejects.toThrow('returned 404');
  }
});

test('a dismissed case reopens for a new reporter, or for a target that can be edited', async ({
  server,
}) => {
  const { admin, author, reporter, post, findCase } = await createParticipants(server);
  for (const [targetType, item] of Object.entries({ post, user: author })) {
    await reportItem(reporter, targetType, item);
    await moderateItem(admin, 'dismiss', targetType, item);
    await reportItem(reporter, targetType, item, 'Otra vez');
  }
  expect((await findCase(post, 'closed')).reportCount).toBe(1);
  expect((await findCase(author)).reports).toMatchObject([{ reason: 'Otra vez' }]);

  await reportItem(await createApprovedMember(server), 'post', post);
  expect((await findCase(post)).reportCount).toBe(2);
});

test('content that was hidden directly is listed until it is restored', async ({ server }) => {
  const { admin, post, findCase } = await createParticipants(server);
  await moderateItem(admin, 'hide', 'post', post);
  await moderateItem(admin, 'dismiss', 'post', post);
  expect(await findCase(post, 'hidden')).toMatchObject({ text: 'Gana dinero', reportCount: 0 });

  await moderateItem(admin, 'restore', 'post', post);
  expect(await findCase(post, 'hidden')).toBeUndefined();
  await expect(moderateItem(admin, 'hide', 'comment', post)).rejects.toThrow('returned 404');
  await expect(moderateItem(admin, 'hide', 'user', admin)).rejects.toThrow('returned 400');
});

test("a suspension closes the profile's case and keeps the member's content reviewable", async ({
  server,
}) => {
  const { admin, author, reporter, post, findCase } = await createParticipants(server);
  await reportItem(reporter, 'user', author);
  await reportItem(reporter, 'post', post);
  await admin.call('POST', `/admin/users/${author.id}/suspend`, { reason: 'Spam' });

  expect((await findCase(author, 'closed')).author.status).toBe('suspended');
  expect((await findCase(post)).text).toBe('Gana dinero');
});

test('a case outlives its reporter and ends with its target', async ({ server }) => {
  const { author, reporter, post, findCase } = await createParticipants(server);
  await reportItem(reporter, 'post', post);
  await reporter.call('POST', '/auth/delete-account', reporter);
  await waitForJobs(server);
  expect((await findCase(post)).reports).toEqual([]);

  await author.call('DELETE', `/posts/${post.id}`);
  expect(await findCase(post)).toBeUndefined();
});

test('administrators get one notice an hour, however many reports arrive', async ({
  startServer,
}) => {
  const server = await startServer();
  const { admin, author, reporter } = await createParticipants(server);
  const listNotices = async () => {
    await waitForJobs(server);
    return (await admin.listAll('/notifications')).filter(
      ({ targetRoute }) => targetRoute === '/admin/reports',
    );
  };
  const postIds = [];
  for (let index = 0; index < 21; index += 1) {
    const post = await author.call('POST', '/posts', { text: `Oferta ${index}` });
    postIds.push((await reportItem(reporter, 'post', post)).targetId);
  }
  expect(await listNotices()).toHaveLength(1);
  expect(server.smtp.messages).toMatchObject([{ to: admin.email }]);
  expect(await admin.call('GET', '/admin/report-count')).toEqual({ openCount: 21 });
  expect((await admin.listAll('/admin/reports')).map(({ id }) => id)).toEqual(postIds);

  server.clock.advanceTime(millisecondsInHour);
  expect(await listNotices()).toMatchObject([{ body: 'Tienes 21 casos pendientes.' }]);
});
