import {
  connectMembers,
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

/** The bodies of every GET route, with `member`'s id for each path parameter. */
async function readEveryRoute(viewer, member) {
  const { paths } = await viewer.call('GET', '/openapi.json');
  const responses = await Promise.all(
    Object.keys(paths)
      .filter((path) => paths[path].get)
      .map((path) => viewer.request('GET', path.replace(/\{\w+\}/g, member.id))),
  );
  return responses.map(({ body }) => (Buffer.isBuffer(body) ? body : JSON.stringify(body))).join();
}

test('no route reveals a studentId, or an email or phone that is not shared with the viewer', async ({
  server,
}) => {
  const member = await createApprovedMember(server, {
    studentId: 'AL-778899',
    phone: '+56 9 5550 1234',
  });
  const [connection, requester] = await Promise.all([
    createApprovedMember(server),
    createApprovedMember(server),
  ]);
  await connectMembers(member, connection);
  await requester.call('POST', '/connections', { toId: member.id });
  await member.call('POST', '/posts', { text: 'Hola' });
  async function listRevealedFields(viewer) {
    const text = await readEveryRoute(viewer, member);
    return ['studentId', 'email', 'phone'].filter((field) => text.includes(member[field]));
  }

  expect(await listRevealedFields(connection)).toEqual([]);
  await member.call('PATCH', '/me', { sharesPhone: true });
  expect(await listRevealedFields(connection)).toEqual(['phone']);
  await member.call('PATCH', '/me', { sharesEmail: true });
  expect(await listRevealedFields(connection)).toEqual(['email', 'phone']);
  expect(await listRevealedFields(requester)).toEqual([]);

  const { connectionId } = await member.call('GET', `/members/${connection.id}`);
  await member.call('DELETE', `/connections/${connectionId}`);
  expect(await listRevealedFields(connection)).toEqual([]);
});

test('GET /members/:id returns 404 for an applicant and a suspended member', async ({ server }) => {
  const viewer = await createApprovedMember(server);
  for (const status of ['pending', 'suspended']) {
    const { id } = await createApplicant(server, { status });
    expect((await viewer.request('GET', `/members/${id}`)).status).toBe(404);
    expect((await viewer.request('GET', `/members/${id}/mutual-connections`)).status).toBe(404);
  }
});

test('suggestions and mutual connections follow visible connections only', async ({ server }) => {
  const [viewer, connection, linkedClassmate, classmate, requested, linked] = await Promise.all(
    [1980, 1980, 1980, 1980, 1980, 1981, 1981].map((gradYear) =>
      createApprovedMember(server, { gradYear }),
    ),
  );
  for (const member of [viewer, linkedClassmate, linked]) await connectMembers(connection, member);
  await viewer.call('POST', '/connections', { toId: requested.id });
  const listIds = async (path) => (await viewer.listAll(path)).map(({ id }) => id);

  expect(await listIds('/members/suggestions')).toEqual([
    linkedClassmate.id,
    classmate.id,
    linked.id,
  ]);
  expect(await listIds(`/members/${linked.id}/mutual-connections`)).toEqual([connection.id]);
  expect((await viewer.call('GET', `/members/${linked.id}`)).mutualConnectionCount).toBe(1);

  const administrator = await createAdministrator(server);
  await administrator.call('POST', `/admin/users/${connection.id}/suspend`, { reason: 'Abuso' });
  expect(await listIds('/members/suggestions')).not.toContain(linked.id);
  expect((await viewer.call('GET', `/members/${linked.id}`)).mutualConnectionCount).toBe(0);
});

test('PATCH /me takes only an international phone number, and blank clears it', async ({
  server,
}) => {
  const member = await createApprovedMember(server);
  for (const phone of ['912345678', '+56', '+56 9 1234 5678;1']) {
    const { status, body } = await member.request('PATCH', '/me', { phone });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['phone']]);
  }
  await member.call('PATCH', '/me', { phone: '+1 (305) 555-0123' });
  expect((await member.call('PATCH', '/me', { bio: 'Hola' })).phone).toBe('+1 (305) 555-0123');
  expect((await member.call('PATCH', '/me', { phone: ' ' })).phone).toBeNull();
});

test("a new photo replaces the old one, and another member's upload is refused", async ({
  server,
}) => {
  const [member, other] = await Promise.all([
    createApprovedMember(server),
    createApprovedMember(server),
  ]);
  const [first, second, foreign] = await Promise.all(
    [member, member, other].map((owner) => uploadMedia(owner)),
  );
  await member.call('PATCH', '/me', { photoKey: first.key });
  await member.call('PATCH', '/me', { photoKey: second.key });
  expect((await member.request('PATCH', '/me', { photoKey: foreign.key })).status).toBe(400);

  const { photoKey, photoUrl } = await other.call('GET', `/members/${member.id}`);
  expect(photoKey).toBe(second.key);
  expect((await fetch(photoUrl)).status).toBe(200);
  expect((await fetch(first.url)).status).toBe(404);
  expect((await member.call('PATCH', '/me', { photoKey: null })).photoUrl).toBeNull();
  expect((await fetch(photoUrl)).status).toBe(404);
});
