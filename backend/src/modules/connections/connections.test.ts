import { createApplicant, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

function createPair(server) {
  return Promise.all([createApprovedMember(server), createApprovedMember(server)]);
}

test('only the recipient can accept a request', async ({ server }) => {
  const [sender, recipient] = await createPair(server);
  const { id } = await sender.call('POST', '/connections', { toId: recipient.id });
  expect((await sender.request('POST', `/connections/${id}/accept`)).status).toBe(404);
  expect(await recipient.call('POST', `/connections/${id}/accept`)).toMatchObject({
    status: 'accepted',
  });
});

test('concurrent crossed requests give one accepted connection', async ({ server }) => {
  const [first, second] = await createPair(server);
  const connections = await Promise.all([
    first.call('POST', '/connections', { toId: second.id }),
    second.call('POST', '/connections', { toId: first.id }),
  ]);
  expect(connections[0].id).toBe(connections[1].id);
  expect(connections.map(({ status }) => status).sort()).toEqual(['accepted', 'requested']);
});

test('a decline is silent and the sender can ask again after 30 days', async ({ server }) => {
  const [sender, recipient] = await createPair(server);
  const requestConnection = () => sender.call('POST', '/connections', { toId: recipient.id });
  const request = await requestConnection();
  await recipient.call('POST', `/connections/${request.id}/decline`);

  expect(await requestConnection()).toEqual(request);
  expect((await recipient.request('POST', `/connections/${request.id}/accept`)).status).toBe(404);

  server.clock.advanceTime(31 * 24 * 60 * 60 * 1000);
  const { id } = await requestConnection();
  expect(await recipient.call('POST', `/connections/${id}/accept`)).toMatchObject({
    status: 'accepted',
  });
});

test('POST /connections refuses the caller and an applicant as recipient', async ({ server }) => {
  const [member, applicant] = await Promise.all([
    createApprovedMember(server),
    createApplicant(server),
  ]);
  expect((await member.request('POST', '/connections', { toId: member.id })).status).toBe(400);
  expect((await member.request('POST', '/connections', { toId: applicant.id })).status).toBe(404);
});
