import { createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

async function createPostWithReader(server) {
  const [author, reader] = await Promise.all([
    createApprovedMember(server),
    createApprovedMember(server),
  ]);
  const post = await author.call('POST', '/posts', { text: 'Hola' });
  return { author, reader, post, path: `/posts/${post.id}` };
}

test('45 posts with one createdAt page as 20, 20 and 5 despite a new post', async ({
  startServer,
}) => {
  const server = await startServer();
  const member = await createApprovedMember(server);
  server.clock.setTime(new Date());
  const posts = await Promise.all(
    Array.from({ length: 45 }, () => member.call('POST', '/posts', { text: 'Hola' })),
  );

  const pages = [await member.call('GET', '/posts')];
  server.clock.advanceTime(1000);
  await member.call('POST', '/posts', { text: 'Nueva' });
  while (pages.at(-1).nextCursor)
    pages.push(await member.call('GET', `/posts?cursor=${pages.at(-1).nextCursor}`));

  expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(
    posts.map(({ id }) => id).sort(),
  );
  expect((await member.request('GET', '/posts?cursor=abc')).status).toBe(400);
});

test('retries with one Idempotency-Key create one post, per member', async ({ server }) => {
  const { author, reader } = await createPostWithReader(server);
  const sendPost = (member) =>
    member.call('POST', '/posts', { text: 'Reintento' }, { 'idempotency-key': 'key-1' });
  const posts = await Promise.all(Array.from({ length: 5 }, () => sendPost(author)));
  posts.push(await sendPost(author));

  expect(new Set(posts.map(({ id }) => id)).size).toBe(1);
  expect((await author.listAll('/posts')).filter(({ text }) => text === 'Reintento')).toHaveLength(
    1,
  );
  expect((await sendPost(reader)).id).not.toBe(posts[0].id);
});

test('concurrent and repeated likes count once per member', async ({ server }) => {
  const { author, reader, path } = await createPostWithReader(server);
  await Promise.all(
    [author, reader, author, reader].map((member) => member.call('PUT', `${path}/like`)),
  );
  expect(await reader.call('GET', path)).toMatchObject({ liked: true, likeCount: 2 });

  for (let count = 0; count < 2; count += 1) {
    expect(await reader.call('DELETE', `${path}/like`)).toEqual({ liked: false, likeCount: 1 });
  }
});

test('a comment is limited to 500 code points', async ({ server }) => {
  const { reader, path } = await createPostWithReader(server);
  const sendComment = (letterCount) =>
    reader.request('POST', `${path}/comments`, { text: `${'a'.repeat(letterCount)}🎓` });
  expect((await sendComment(499)).status).toBe(201);
  expect((await sendComment(500)).status).toBe(400);
  expect((await reader.call('GET', path)).commentCount).toBe(1);
});

test('only the author deletes a post or a comment', async ({ server }) => {
  const { author, reader, path } = await createPostWithReader(server);
  const comment = await reader.call('POST', `${path}/comments`, { text: 'Bien' });
  expect((await author.request('DELETE', `/comments/${comment.id}`)).status).toBe(403);
  expect((await reader.request('DELETE', path)).status).toBe(403);

  await reader.call('DELETE', `/comments/${comment.id}`);
  expect((await reader.call('GET', path)).commentCount).toBe(0);
  await author.call('DELETE', path);
  expect((await reader.request('GET', path)).status).toBe(404);
});

test.for([
  [
    'is hidden',
    ({ post }, database) =>
      database.updateTable('posts').set({ hidden: true }).where('id', '=', post.id),
  ],
  [
    'has an author who blocked the reader',
    ({ author, reader }, database) =>
      database
        .insertInto('blocks')
        .values({ blockerId: author.id, blockedId: reader.id, createdAt: new Date() }),
  ],
  [
    'has an author whom the reader blocked',
    ({ author, reader }, database) =>
      database
        .insertInto('blocks')
        .values({ blockerId: reader.id, blockedId: author.id, createdAt: new Date() }),
  ],
])('a post that %s is absent from every route', async ([, buildStatement], { server }) => {
  const fixture = await createPostWithReader(server);
  const { reader, post, path } = fixture;
  await buildStatement(fixture, server.database).execute();

  expect((await reader.listAll('/posts')).map(({ id }) => id)).not.toContain(post.id);
  expect((await reader.request('GET', path)).status).toBe(404);
  expect((await reader.request('PUT', `${path}/like`)).status).toBe(404);
  expect((await reader.request('GET', `${path}/comments`)).status).toBe(404);
  expect((await reader.request('POST', `${path}/comments`, { text: 'Hola' })).status).toBe(404);
});

test("GET /posts?gradYear= follows a change of the author's class year", async ({ server }) => {
  const author = await createApprovedMember(server, { gradYear: 1971 });
  const post = await author.call('POST', '/posts', { text: 'Hola' });
  expect(await author.listAll('/posts?gradYear=1971')).toMatchObject([{ id: post.id }]);

  await server.database
    .updateTable('users')
    .set({ gradYear: 1972 })
    .where('id', '=', author.id)
    .execute();
  expect(await author.listAll('/posts?gradYear=1971')).toEqual([]);
  expect(await author.listAll('/posts?gradYear=1972')).toMatchObject([{ id: post.id }]);
});
