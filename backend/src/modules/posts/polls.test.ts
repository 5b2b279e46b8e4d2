import { randomUUID } from 'node:crypto';

import { createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

async function createPoll(server) {
  const author = await createApprovedMember(server);
  const post = await author.call('POST', '/posts', {
    text: '¿Cuándo?',
    poll: { options: ['Sábado', 'Domingo'], durationDays: 1 },
  });
  return {
    author,
    sendVote: (member, index) =>
      member.request('PUT', `/posts/${post.id}/vote`, {
        optionId: post.poll.options[index]?.id ?? randomUUID(),
      }),
    getCounts: async (member) =>
      (await member.call('GET', `/posts/${post.id}`)).poll.options.map(
        ({ voteCount }) => voteCount,
      ),
  };
}

test('results are withheld until the member votes or the poll closes', async ({ server }) => {
  server.clock.setTime(new Date());
  const { author, sendVote, getCounts } = await createPoll(server);
  const voter = await createApprovedMember(server);
  expect((await sendVote(voter, 9)).status).toBe(400);
  await sendVote(voter, 0);
  server.clock.advanceTime(24 * 60 * 60 * 1000 - 1);
  await sendVote(voter, 1);
  expect(await getCounts(voter)).toEqual([0, 1]);
  expect(await getCounts(author)).toEqual([null, null]);

  server.clock.advanceTime(1);
  expect(await sendVote(author, 0)).toMatchObject({ status: 409, body: { code: 'poll_closed' } });
  expect(await getCounts(author)).toEqual([0, 1]);
});

test('concurrent opposite vote changes keep one vote per member', async ({ server }) => {
  const { sendVote, getCounts } = await createPoll(server);
  const voters = await Promise.all(Array.from({ length: 21 }, () => createApprovedMember(server)));
  for (const round of [0, 1]) {
    const responses = await Promise.all(
      voters.map((voter, index) => sendVote(voter, (index + round) % 2)),
    );
    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  }
  expect(await getCounts(voters[0])).toEqual([10, 11]);
});

test.for([
  { options: ['Sí'], durationDays: 1 },
  { options: [...'abcdefg'], durationDays: 1 },
  { options: ['Sí', ' sí '], durationDays: 1 },
  { options: ['Sí', 'No'], durationDays: 0 },
  { options: ['Sí', 'No'], durationDays: 8 },
])('POST /posts refuses the poll %j', async (poll, { server }) => {
  const author = await createApprovedMember(server);
  expect((await author.request('POST', '/posts', { text: '¿Vamos?', poll })).status).toBe(400);
});
