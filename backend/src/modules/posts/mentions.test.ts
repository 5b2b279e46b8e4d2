import { connectMembers, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

const TEXT = '🎓 @María José Núñez y @María José Núñez';

async function createConnectedMembers(server) {
  const [author, connection, stranger] = await Promise.all(
    ['Ana Pérez', 'María José Núñez', 'María Núñez'].map((fullName) =>
      createApprovedMember(server, { fullName }),
    ),
  );
  await connectMembers(connection, author);
  await author.call('POST', '/connections', { toId: stranger.id });
  return { author, connection, stranger };
}

test('suggestions match accepted connections by any word, ignoring accents', async ({ server }) => {
  const { author, connection } = await createConnectedMembers(server);
  for (const query of ['', 'marí', 'maria', 'nuñ', 'NUNEZ jo']) {
    expect((await author.call('GET', `/mention-suggestions?q=${query}`)).items).toMatchObject([
      { id: connection.id },
    ]);
  }
  expect((await author.call('GET', '/mention-suggestions?q=pedro')).items).toEqual([]);
});

test('a retried post that mentions a member twice notifies them once', async ({ server }) => {
  const { author, connection } = await createConnectedMembers(server);
  const mentions = [3, 23].map((start) => ({ userId: connection.id, start, end: start + 17 }));
  const sendPost = () =>
    author.call('POST', '/posts', { text: TEXT, mentions }, { 'idempotency-key': 'a' });
  await Promise.all([sendPost(), sendPost()]);
  const post = await sendPost();

  expect(post).toMatchObject({ mentions, mentionIds: [connection.id] });
  expect(await connection.listAll('/notifications')).toSatisfy(
    (items) => items.filter(({ targetRoute }) => targetRoute === `/posts/${post.id}`).length === 1,
  );
});

test('POST /posts refuses a mention of a non-connection or with invalid offsets', async ({
  server,
}) => {
  const { author, connection, stranger } = await createConnectedMembers(server);
  const createMention = (start, end, { id } = connection) => ({ userId: id, start, end });
  for (const mentions of [
    [createMention(3, 20, stranger)],
    [createMention(3, 99)],
    [createMention(1, 20)],
    [createMention(3, 20), createMention(19, 30)],
  ]) {
    expect((await author.request('POST', '/posts', { text: TEXT, mentions })).status).toBe(400);
  }
  expect((await author.listAll('/posts')).filter(({ authorId }) => authorId === author.id)).toEqual(
    [],
  );
});
