import {
  connectMembers,
  createAdministrator,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { findPathsShowing, moderateItem } from '@reencuentro/dev/testing/moderation';
import { publishOpportunity } from '@reencuentro/dev/testing/opportunities';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { createTestTournament } from '@reencuentro/dev/testing/tournaments';
import { test } from '@reencuentro/dev/testing/vitest';
import fc from 'fast-check';
import { expect } from 'vitest';

function createAccounts(server) {
  return Promise.all(
    [createAdministrator, createApprovedMember, createApprovedMember].map((create) =>
      create(server),
    ),
  );
}

const getUnreadCount = async (member) =>
  (await member.call('GET', '/notifications/unread-count')).unreadCount;

/** Asserts that `text` leaves every path while the item is hidden, and runs `assertHidden` meanwhile. */
async function hideAndRestore({ admin, reader, target, paths, text }, assertHidden) {
  expect(await findPathsShowing(reader, paths, text)).toEqual(paths);
  await Promise.all([1, 2].map(() => moderateItem(admin, 'hide', ...target)));
  expect(await findPathsShowing(reader, paths, text)).toEqual([]);
  await assertHidden();
  await moderateItem(admin, 'restore', ...target);
  expect(await findPathsShowing(reader, paths, text)).toEqual(paths);
}

test.for(['wall', 'tournament'])(
  'a hidden %s post disappears everywhere and returns whole',
  async (scope, { server }) => {
    const [admin, author, reader] = await createAccounts(server);
    await connectMembers(author, reader);
    const tournamentId = scope === 'wall' ? null : (await createTestTournament(admin)).id;
    const text = `@Ana mira ${scope}`;
    const post = await author.call('POST', '/posts', {
      text,
      tournamentId,
      mentions: [{ userId: reader.id, start: 0, end: 4 }],
      mediaKeys: [(await uploadMedia(author)).key],
    });
    const postPath = `/posts/${post.id}`;
    await reader.call('PUT', `${postPath}/like`);
    await reader.call('POST', `${postPath}/comments`, { text });
    await waitForJobs(server);
    const [{ url }] = (await reader.call('GET', postPath)).media;
    const unreadCount = await getUnreadCount(reader);
    const feedPaths = tournamentId
      ? [`/posts?tournamentId=${tournamentId}`]
      : ['/posts', '/posts?gradYear=2005'];
    const paths = [...feedPaths, postPath, `${postPath}/comments`, '/notifications'];

    await hideAndRestore({ admin, reader, target: ['post', post], paths, text }, async () => {
      expect(await findPathsShowing(author, paths, text)).toEqual([]);
      expect(await getUnreadCount(reader)).toBe(unreadCount - 1);
      expect((await reader.request('PUT', `${postPath}/like`)).status).toBe(404);
      expect((await fetch(url)).status).toBe(404);
      const [hiddenCase] = await admin.listAll('/admin/reports?status=hidden');
      expect((await fetch(hiddenCase.media[0].url)).status).toBe(200);
    });
    expect(await reader.call('GET', postPath)).toMatchObject({
      liked: true,
      likeCount: 1,
      commentCount: 1,
      mentionIds: [reader.id],
    });
    expect(await getUnreadCount(reader)).toBe(unreadCount);
    expect((await fetch(url)).status).toBe(200);
  },
);

test('a hidden photo leaves its album, the cover and photoCount', async ({ server }) => {
  const [admin, reader] = await createAccounts(server);
  const { albumPath } = await createTestAlbum(admin, 2);
  const [photo, otherPhoto] = await reader.listAll(`${albumPath}/photos`);
  const paths = ['/albums', albumPath, `${albumPath}/photos`];

  await hideAndRestore(
    { admin, reader, target: ['photo', photo], paths, text: photo.key },
    async () => {
      expect(await reader.call('GET', albumPath)).toMatchObject({
        photoCount: 1,
        coverKey: otherPhoto.key,
      });
      expect((await fetch(photo.url)).status).toBe(404);
    },
  );
  expect((await reader.call('GET', albumPath)).photoCount).toBe(2);
});

test('a hidden opportunity leaves the lists, the cities and the notifications', async ({
  server,
}) => {
  const [admin, author, reader] = await createAccounts(server);
  const opportunity = await publishOpportunity(author, { city: 'Ushuaia' });
  await waitForJobs(server);
  const path = `/opportunities/${opportunity.id}`;
  const paths = ['/opportunities', '/opportunities/cities', path, '/notifications'];

  await hideAndRestore(
    { admin, reader, target: ['opportunity', opportunity], paths, text: 'Ushuaia' },
    async () => {
      expect((await author.request('PATCH', path, { title: 'Otro' })).status).toBe(404);
    },
  );
});

test("deleting another member's hidden comment returns 404", async ({ server }) => {
  const [admin, author, otherMember] = await createAccounts(server);
  const post = await admin.call('POST', '/posts', { text: 'Hola' });
  const comment = await author.call('POST', `/posts/${post.id}/comments`, { text: 'Uno' });
  await moderateItem(admin, 'hide', 'comment', comment);
  expect((await otherMember.request('DELETE', `/comments/${comment.id}`)).status).toBe(404);
});

test('commentCount follows a hide, a repeated delete and an account deletion', async ({
  server,
}) => {
  const [admin, firstAuthor, secondAuthor] = await createAccounts(server);
  const postPath = `/posts/${(await admin.call('POST', '/posts', { text: 'Hola' })).id}`;
  const comment = await firstAuthor.call('POST', `${postPath}/comments`, { text: 'Uno' });
  const steps = [
    () => secondAuthor.call('POST', `${postPath}/comments`, { text: 'Dos' }),
    () => moderateItem(admin, 'hide', 'comment', comment),
    () => firstAuthor.call('DELETE', `/comments/${comment.id}`),
    () => firstAuthor.request('DELETE', `/comments/${comment.id}`),
    () => secondAuthor.call('POST', '/auth/delete-account', secondAuthor),
  ];

  const commentCounts = [];
  for (const runStep of steps) {
    await runStep();
    await waitForJobs(server);
    commentCounts.push((await admin.call('GET', postPath)).commentCount);
  }
  expect(commentCounts).toEqual([2, 1, 1, 1, 0]);
});

test('a comment and its notification show exactly while neither it nor its post is hidden', async ({
  server,
}) => {
  const [admin, author, commenter] = await createAccounts(server);
  const decisionArbitrary = fc.tuple(
    fc.constantFrom('hide', 'restore'),
    fc.constantFrom('post', 'comment'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(decisionArbitrary, { minLength: 4, maxLength: 8 }),
      async (decisions) => {
        const post = await author.call('POST', '/posts', { text: 'Hola' });
        const paths = [`/posts/${post.id}/comments`, '/notifications'];
        const items = { post, comment: await commenter.call('POST', paths[0], { text: 'Adiós' }) };
        const isHidden = {};
        for (const [decision, targetType] of decisions) {
          await moderateItem(admin, decision, targetType, items[targetType]);
          isHidden[targetType] = decision === 'hide';
          const expectedPaths = isHidden.post || isHidden.comment ? [] : paths;
          expect(await findPathsShowing(author, paths, post.id)).toEqual(expectedPaths);
        }
      },
    ),
    { seed: 1950, numRuns: 6 },
  );
});
