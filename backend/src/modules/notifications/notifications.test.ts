import { randomBytes } from 'node:crypto';

import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { retryFailedJobs, waitForJobs } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

async function registerDevice(member, platform = 'ios', token = randomBytes(32).toString('hex')) {
  await member.call('PUT', '/me/push-token', { token, platform });
  return token;
}

async function listPushes(server, token) {
  await waitForJobs(server);
  return server.pushGateway.deliveries.filter((delivery) => delivery.token === token);
}

async function createCommentablePost(server) {
  const [author, commenter] = await Promise.all([
    createApprovedMember(server),
    createApprovedMember(server, { fullName: 'Iñaki Muñoz' }),
  ]);
  await author.call('POST', '/notifications/read-all');
  const post = await author.call('POST', '/posts', { text: 'Hola' });
  const addComment = (member = commenter) =>
    member.call('POST', `/posts/${post.id}/comments`, { text: 'Saludos' });
  return { author, commenter, post, addComment, token: await registerDevice(author) };
}

async function listWallNotifications(member) {
  return (await member.listAll('/notifications')).filter(({ category }) => category === 'wall');
}

async function countUnread(member) {
  return (await member.call('GET', '/notifications/unread-count')).unreadCount;
}

test('a notification is always stored, and pushed only with its switch on', async ({ server }) => {
  const { author, post, addComment, token } = await createCommentablePost(server);
  await addComment(author);
  await addComment();
  const content = {
    category: 'wall',
    title: 'Iñaki Muñoz comentó tu publicación',
    targetRoute: `/posts/${post.id}`,
  };
  expect(await listPushes(server, token)).toMatchObject([
    { platform: 1, topic: 'app.reencuentro', message: 'Saludos', data: { body: content } },
  ]);

  expect(await author.call('PATCH', '/me/notification-preferences', { wall: false })).toMatchObject(
    { wall: false, events: true },
  );
  await addComment();
  expect(await listPushes(server, token)).toHaveLength(1);
  expect(await listWallNotifications(author)).toMatchObject([content, content]);
});

test('a push survives an outage of the gateway', async ({ server }) => {
  const { author, addComment, token } = await createCommentablePost(server);
  server.pushGateway.isDown = true;
  await addComment();
  expect(await countUnread(author)).toBe(1);
  expect(await listPushes(server, token)).toEqual([]);

  server.pushGateway.isDown = false;
  await retryFailedJobs(server);
  expect(await listPushes(server, token)).toHaveLength(1);
});

test.for([
  ['BadDeviceToken', 0],
  ['connection reset by peer', 2],
])('after the error "%s" the token gets %i pushes', async ([error, expectedCount], { server }) => {
  const { addComment, token } = await createCommentablePost(server);
  server.pushGateway.tokenErrors.set(token, error);
  await addComment();
  await waitForJobs(server);

  server.pushGateway.tokenErrors.clear();
  await addComment();
  await retryFailedJobs(server);
  expect(await listPushes(server, token)).toHaveLength(expectedCount);
});

test.for([
  ['its user signs out', ({ author }) => author.call('POST', '/auth/logout')],
  [
    'another member signs in on it',
    ({ commenter, token }) => registerDevice(commenter, 'ios', token),
  ],
])("a phone stops getting a member's pushes when %s", async ([, changeUser], { server }) => {
  const fixture = await createCommentablePost(server);
  await changeUser(fixture);
  await fixture.addComment();
  expect(await listPushes(server, fixture.token)).toEqual([]);
});

test("an approval is pushed to the applicant's phone on the account channel", async ({
  server,
}) => {
  const [admin, applicant] = await Promise.all([
    createAdministrator(server),
    createApplicant(server),
  ]);
  const token = await registerDevice(applicant, 'android');
  await admin.call('POST', `/admin/users/${applicant.id}/approve`);
  expect(await listPushes(server, token)).toMatchObject([
    { platform: 2, android: { notification: { channel_id: 'account' } } },
  ]);
});

test('only the recipient marks notifications as read, one or all', async ({ server }) => {
  const { author, commenter, addComment } = await createCommentablePost(server);
  await Promise.all([addComment(), addComment(), addComment()]);
  const [first, second] = await listWallNotifications(author);

  await commenter.call('POST', `/notifications/${first.id}/read`);
  await author.call('POST', `/notifications/${second.id}/read`);
  expect(await countUnread(author)).toBe(2);
  await author.call('POST', '/notifications/read-all');
  expect(await countUnread(author)).toBe(0);
});

test('a notification is hidden while any of its targets is, and deleted with them', async ({
  server,
}) => {
  const { author, post, addComment } = await createCommentablePost(server);
  const comment = await addComment();

  for (const [table, { id }, hidden, expectedCount] of [
    ['posts', post, true, 0],
    ['comments', comment, true, 0],
    ['posts', post, false, 0],
    ['comments', comment, false, 1],
  ]) {
    await server.database.updateTable(table).set({ hidden }).where('id', '=', id).execute();
    expect(await countUnread(author)).toBe(expectedCount);
  }
  await author.call('DELETE', `/posts/${post.id}`);
  expect(await listWallNotifications(author)).toEqual([]);
});
