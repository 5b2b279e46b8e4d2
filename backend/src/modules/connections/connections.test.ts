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

async function getState(viewer, member) {
  return (await viewer.call('GET', `/members/${member.id}`)).connectionState;
}

async function listIds(viewer, path) {
  return (await viewer.listAll(path)).map(({ id }) => id);
}

async function listNotifiedRoutes(member) {
  const notifications = await member.listAll('/notifications');
  return notifications
    .filter(({ category }) => category === 'connections')
    .map(({ targetRoute }) => targetRoute);
}

test('a request, its acceptance and its removal show on both sides and notify once', async ({
  server,
}) => {
  const [sender, recipient] = await createPair(server);
  await sender.call('POST', '/connections', { toId: recipient.id });
  const { id } = await sender.call('POST', '/connections', { toId: recipient.id });
  expect([await getState(sender, recipient), await getState(recipient, sender)]).toEqual([
    'sent',
    'received',
  ]);
  expect(await listIds(recipient, '/connections/requests')).toEqual([sender.id]);
  expect(await listIds(sender, '/connections/requests')).toEqual([]);
  expect(await listIds(sender, '/connections')).toEqual([]);
  expect(await recipient.call('GET', '/connections/request-count')).toEqual({ requestCount: 1 });

  await recipient.call('POST', `/connections/${id}/accept`);
  await recipient.call('POST', `/connections/${id}/accept`);
  expect(await getState(sender, recipient)).toBe('connected');
  expect(await listIds(recipient, '/connections?q=PER')).toEqual([sender.id]);
  expect(await listIds(recipient, '/connections?q=soto')).toEqual([]);
  expect(await listNotifiedRoutes(recipient)).toEqual(['/connections/requests']);
  expect(await listNotifiedRoutes(sender)).toEqual([`/members/${recipient.id}`]);

  const outsider = await createApprovedMember(server);
  expect((await outsider.request('DELETE', `/connections/${id}`)).status).toBe(404);
  await recipient.call('DELETE', `/connections/${id}`);
  expect(await getState(sender, recipient)).toBe('none');
});

test('only its sender cancels a request, which removes its notification', async ({ server }) => {
  const [sender, recipient] = await createPair(server);
  const { id } = await sender.call('POST', '/connections', { toId: recipient.id });
  expect((await recipient.request('DELETE', `/connections/${id}`)).status).toBe(404);
  await sender.call('DELETE', `/connections/${id}`);
  expect(await listIds(recipient, '/connections/requests')).toEqual([]);
  expect(await listNotifiedRoutes(recipient)).toEqual([]);
});

test('cancelling a declined request neither reveals the decline nor skips the waiting period', async ({
  server,
}) => {
  const [sender, recipient] = await createPair(server);
  const { id } = await sender.call('POST', '/connections', { toId: recipient.id });
  await recipient.call('POST', `/connections/${id}/decline`);
  expect(await listIds(sender, '/connections/requests?direction=sent')).toEqual([recipient.id]);
  expect(await listNotifiedRoutes(sender)).toEqual([]);

  await sender.call('DELETE', `/connections/${id}`);
  expect(await getState(sender, recipient)).toBe('none');
  await sender.call('POST', '/connections', { toId: recipient.id });
  expect([await getState(sender, recipient), await getState(recipient, sender)]).toEqual([
    'sent',
    'none',
  ]);
  expect(await recipient.call('GET', '/connections/request-count')).toEqual({ requestCount: 0 });

  server.clock.advanceTime(30 * 24 * 60 * 60 * 1000);
  expect(await getState(sender, recipient)).toBe('none');
});
