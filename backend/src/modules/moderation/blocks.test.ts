import {
  connectMembers,
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createTestEvent } from '@reencuentro/dev/testing/events';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { findPathsShowing } from '@reencuentro/dev/testing/moderation';
import { publishOpportunity } from '@reencuentro/dev/testing/opportunities';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { createTestTournament } from '@reencuentro/dev/testing/tournaments';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

import { updateUser } from '#modules/accounts/queries';

const createPair = (server) => Promise.all([1, 2].map(() => createApprovedMember(server)));

test.for(['blocker', 'blocked'])(
  'the %s member sees nothing of the other until the block ends',
  async (side, { server }) => {
    const admin = await createAdministrator(server);
    const viewer = await createApprovedMember(server);
    const subject = await createApprovedMember(server, { fullName: `Bruno ${side}` });
    await connectMembers(subject, viewer);
    await connectMembers(subject, admin);
    await subject.call('PATCH', '/me', { photoKey: (await uploadMedia(subject)).key });
    const post = await subject.call('POST', '/posts', { text: 'Hola' });
    const commentsPath = `/posts/${(await viewer.call('POST', '/posts', { text: 'Hola' })).id}/comments`;
    await subject.call('POST', commentsPath, { text: 'Hola' });
    const opportunity = await publishOpportunity(subject);
    const event = await createTestEvent(admin);
    await subject.call('PUT', `/events/${event.id}/rsvp`, { answer: 'going' });
    const tournament = await createTestTournament(admin, [
      { name: 'Osos', memberIds: [subject.id] },
    ]);
    const { photoUrl } = await viewer.call('GET', `/members/${subject.id}`);
    const connectionPaths = [
      '/connections',
      '/mention-suggestions',
      `/members/${admin.id}/mutual-connections`,
    ];
    const contentPaths = [
      ...['/members', '/members?q=bruno', `/members/${subject.id}`, '/notifications'],
      ...['/posts', `/posts/${post.id}`, commentsPath, `/events/${event.id}/attendees`],
      ...['/opportunities', `/opportunities/${opportunity.id}`, `${tournament.path}/teams`],
    ];
    const findSubject = () =>
      findPathsShowing(
        viewer,
        [...connectionPaths, ...contentPaths, '/members/suggestions'],
        subject.fullName,
      );
    expect(await findSubject()).toEqual([...connectionPaths, ...contentPaths]);

    const [blocker, blocked] = side === 'blocker' ? [viewer, subject] : [subject, viewer];
    await Promise.all([1, 2].map(() => blocker.call('PUT', `/blocks/${blocked.id}`)));
    await blocked.call('DELETE', `/blocks/${blocker.id}`);
    expect(await findSubject()).toEqual([]);
    expect((await fetch(photoUrl)).status).toBe(404);
    expect(await blocker.listAll('/blocks')).toMatchObject([{ id: blocked.id, photoUrl: null }]);
    expect(await blocked.listAll('/blocks')).toEqual([]);

    await blocker.call('DELETE', `/blocks/${blocked.id}`);
    expect(await findSubject()).toEqual([...contentPaths, '/members/suggestions']);
  },
);

test('a blocked member cannot connect, mention, react or notify', async ({ server }) => {
  const [blocker, blocked] = await createPair(server);
  const post = await blocker.call('POST', '/posts', { text: 'Hola' });
  await waitForJobs(server);
  await blocker.call('POST', '/notifications/read-all');
  await blocked.call('POST', '/connections', { toId: blocker.id });
  await blocker.call('PUT', `/blocks/${blocked.id}`);
  const responses = await Promise.all([
    blocked.request('POST', '/connections', { toId: blocker.id }),
    blocked.request('POST', `/posts/${post.id}/comments`, { text: 'Hola' }),
    blocked.request('PUT', `/posts/${post.id}/like`),
    blocked.request('POST', '/posts', {
      text: '@Ana',
      mentions: [{ userId: blocker.id, start: 0, end: 4 }],
    }),
  ]);
  await publishOpportunity(blocked);
  await waitForJobs(server);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 400]);
  expect(await blocker.call('GET', '/notifications/unread-count')).toEqual({ unreadCount: 0 });
  expect(await blocker.call('GET', '/connections/request-count')).toEqual({ requestCount: 0 });
});

test('a connection request that races a block does not survive it', async ({ server }) => {
  const [blocker, blocked] = await createPair(server);
  for (let round = 0; round < 8; round += 1) {
    await Promise.all([
      blocker.call('PUT', `/blocks/${blocked.id}`),
      blocked.request('POST', '/connections', { toId: blocker.id }),
    ]);
    await blocker.call('DELETE', `/blocks/${blocked.id}`);
    expect(await blocker.listAll('/connections/requests')).toEqual([]);
  }
});

test('blocking and unblocking does not end the waiting period after a decline', async ({
  server,
}) => {
  const [sender, recipient] = await createPair(server);
  const { id } = await sender.call('POST', '/connections', { toId: recipient.id });
  await recipient.call('POST', `/connections/${id}/decline`);
  await sender.call('PUT', `/blocks/${recipient.id}`);
  await sender.call('DELETE', `/blocks/${recipient.id}`);
  await sender.call('POST', '/connections', { toId: recipient.id });

  expect(await recipient.listAll('/connections/requests')).toEqual([]);
});

test('PUT /blocks/:userId refuses administrators, the caller and applicants', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const member = await createApprovedMember(server);
  for (const [blocker, blocked, expectedStatus] of [
    [member, admin, 403],
    [admin, member, 403],
    [member, member, 400],
    [member, await createApplicant(server), 404],
  ]) {
    expect((await blocker.request('PUT', `/blocks/${blocked.id}`)).status).toBe(expectedStatus);
  }
});

test('becoming an administrator ends the blocks in both directions', async ({ server }) => {
  const [promotedMember, member] = await createPair(server);
  await promotedMember.call('PUT', `/blocks/${member.id}`);
  await member.call('PUT', `/blocks/${promotedMember.id}`);
  await updateUser(server.database, promotedMember.id, { role: 'admin' });

  expect((await promotedMember.request('GET', `/members/${member.id}`)).status).toBe(200);
  expect(await member.listAll('/blocks')).toEqual([]);
});
