import {
  connectMembers,
  createAdministrator,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createRespondent, createTestEvent } from '@reencuentro/dev/testing/events';
import { test } from '@reencuentro/dev/testing/vitest';
import fc from 'fast-check';
import { expect } from 'vitest';

async function createMembers(server, memberCount) {
  const members = [];
  while (members.length < memberCount) members.push(await createApprovedMember(server));
  return members;
}

function sendAnswer(member, event, answer) {
  return member.request('PUT', `/events/${event.id}/rsvp`, { answer });
}

test('with capacity 1, only a going answer for a taken seat is refused', async ({ server }) => {
  const event = await createTestEvent(await createAdministrator(server), { capacity: 1 });
  const [first, second] = await createMembers(server, 2);
  const statuses = [];
  for (const [member, answer] of [
    [first, 'maybe'],
    [second, 'going'],
    [first, 'going'],
    [second, 'going'],
    [second, 'no'],
    [first, 'going'],
  ]) {
    statuses.push((await sendAnswer(member, event, answer)).status);
  }
  expect(statuses).toEqual([200, 200, 409, 200, 200, 200]);
  expect(await first.call('GET', `/events/${event.id}`)).toMatchObject({
    goingCount: 1,
    answer: 'going',
  });
});

test('200 concurrent going answers for 2 seats admit exactly 2', async ({ server }) => {
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin, { capacity: 2 });
  const members = await createMembers(server, 200);
  const responses = await Promise.all(members.map((member) => sendAnswer(member, event, 'going')));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(2);
  expect(responses.filter(({ body }) => body.code === 'event_full')).toHaveLength(198);
  expect((await admin.call('GET', `/events/${event.id}`)).goingCount).toBe(2);
  expect(await admin.listAll(`/events/${event.id}/attendees`)).toHaveLength(2);
});

test('any sequence of answers and capacity changes agrees with a model', async ({
  startServer,
}) => {
  const server = await startServer();
  const admin = await createAdministrator(server);
  const members = await createMembers(server, 4);
  const stepArbitrary = fc.record({
    memberIndex: fc.nat(3),
    answer: fc.constantFrom('going', 'going', 'maybe', 'no'),
    capacity: fc.constantFrom(1, 2, null),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8 }), async (steps) => {
      const event = await createTestEvent(admin);
      const expectedAnswers = members.map(() => null);
      const countGoing = () => expectedAnswers.filter((answer) => answer === 'going').length;
      for (const { memberIndex, answer, capacity } of steps) {
        await admin.call('PATCH', `/events/${event.id}`, { capacity });
        await sendAnswer(members[memberIndex], event, answer);
        if (answer !== 'going' || countGoing() < (capacity ?? Infinity))
          expectedAnswers[memberIndex] = answer;
        expect(await members[memberIndex].call('GET', `/events/${event.id}`)).toMatchObject({
          answer: expectedAnswers[memberIndex],
          goingCount: countGoing(),
        });
      }
    }),
    { seed: 1950, numRuns: 5 },
  );
});

test('an event is past, and refuses answers, from endsAt', async ({ startServer }) => {
  const server = await startServer();
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin);
  const countEvents = async (period) => (await admin.listAll(`/events?period=${period}`)).length;

  server.clock.setTime(new Date(Date.parse(event.endsAt) - 1));
  expect((await sendAnswer(admin, event, 'going')).status).toBe(200);
  expect([await countEvents('upcoming'), await countEvents('past')]).toEqual([1, 0]);
  server.clock.advanceTime(1);
  expect(await sendAnswer(admin, event, 'no')).toMatchObject({
    status: 409,
    body: { code: 'event_ended' },
  });
  expect([await countEvents('upcoming'), await countEvents('past')]).toEqual([0, 1]);
});

test('deleting an account frees its seat', async ({ server }) => {
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin, { capacity: 1 });
  const member = await createRespondent(server, event.id, 'going');
  await admin.call('PUT', `/events/${event.id}/check-ins/${member.id}`);
  await server.database.deleteFrom('users').where('id', '=', member.id).execute();

  expect(await admin.call('GET', `/events/${event.id}/guest-counts`)).toMatchObject({
    goingCount: 0,
    checkedInCount: 0,
  });
  expect((await sendAnswer(admin, event, 'going')).status).toBe(200);
});

test('attendees are listed connections first, without blocked or suspended members', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin);
  const viewer = await createRespondent(server, event.id, 'maybe');
  const [blocked, suspended, ...attendees] = await createMembers(server, 25);
  for (const member of [blocked, suspended, ...attendees]) await sendAnswer(member, event, 'going');
  const connection = attendees.pop();
  await connectMembers(viewer, connection);
  await server.database
    .insertInto('blocks')
    .values({ blockerId: viewer.id, blockedId: blocked.id, createdAt: new Date() })
    .execute();
  await admin.call('POST', `/admin/users/${suspended.id}/suspend`, { reason: 'Spam' });

  const listedAttendees = await viewer.listAll(`/events/${event.id}/attendees`);
  expect(listedAttendees.map(({ id, isConnection }) => [id, isConnection])).toEqual([
    [connection.id, true],
    ...attendees.map(({ id }) => [id, false]),
  ]);
});
