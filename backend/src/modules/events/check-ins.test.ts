import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createRespondent, createTestEvent } from '@reencuentro/dev/testing/events';
import { test } from '@reencuentro/dev/testing/vitest';
import Papa from 'papaparse';
import { expect } from 'vitest';

async function createEventWithGuest(server) {
  const admin = await createAdministrator(server);
  const { id } = await createTestEvent(admin);
  const guest = await createRespondent(server, id, 'going', 'Íñigo Díaz Muñoz');
  const eventPath = `/events/${id}`;
  const checkInMember = (member, body) =>
    admin.request('PUT', `${eventPath}/check-ins/${member.id}`, body);
  return { admin, eventId: id, eventPath, guest, checkInMember };
}

test('concurrent check-ins by code, URL and id record one entry, which can be undone', async ({
  server,
}) => {
  const { admin, eventPath, guest, checkInMember } = await createEventWithGuest(server);
  const { code } = await guest.call('GET', '/me/credential/code');
  const responses = await Promise.all([
    admin.request('POST', `${eventPath}/check-ins`, { code: code.toLowerCase() }),
    admin.request('POST', `${eventPath}/check-ins`, { code: `${server.url}/verify/${code}` }),
    checkInMember(guest),
  ]);

  expect(responses.map(({ body }) => body.outcome).sort()).toEqual([
    'already_checked_in',
    'already_checked_in',
    'checked_in',
  ]);
  expect(new Set(responses.map(({ body }) => body.guest.checkedInAt)).size).toBe(1);
  expect((await admin.call('DELETE', `${eventPath}/check-ins/${guest.id}`)).checkedInAt).toBeNull();
  expect((await checkInMember(guest)).body.outcome).toBe('checked_in');
});

test('a member who is not going is admitted only with isWalkIn', async ({ server }) => {
  const { admin, eventId, eventPath, checkInMember } = await createEventWithGuest(server);
  const members = await Promise.all([
    createApprovedMember(server),
    createRespondent(server, eventId, 'maybe'),
    createRespondent(server, eventId, 'no'),
  ]);
  for (const member of members) {
    expect((await checkInMember(member)).body).toMatchObject({
      outcome: 'not_going',
      guest: { checkedInAt: null },
    });
    expect((await checkInMember(member, { isWalkIn: true })).body.outcome).toBe('checked_in');
    expect((await checkInMember(member)).body.outcome).toBe('already_checked_in');
  }
  expect(await admin.call('GET', `${eventPath}/guest-counts`)).toEqual({
    goingCount: 1,
    maybeCount: 1,
    checkedInCount: 3,
    expectedCount: 1,
  });
});

test('check-in refuses an expired code, an applicant, a suspended member and a cancelled event', async ({
  server,
}) => {
  const { admin, eventPath, guest, checkInMember } = await createEventWithGuest(server);
  const { code } = await guest.call('GET', '/me/credential/code');
  server.clock.advanceTime(91_000);
  expect((await admin.request('POST', `${eventPath}/check-ins`, { code })).body.code).toBe(
    'check_in_code_invalid',
  );
  expect((await checkInMember(await createApplicant(server), { isWalkIn: true })).status).toBe(404);
  await admin.call('POST', `/admin/users/${guest.id}/suspend`, { reason: 'Spam' });
  expect((await checkInMember(guest)).body.code).toBe('check_in_member_suspended');
  await admin.call('POST', `${eventPath}/cancel`);
  expect((await checkInMember(admin, { isWalkIn: true })).body.code).toBe('event_cancelled');
});

test('the guest list sorts, filters and searches without accents, guests before other members', async ({
  startServer,
}) => {
  const server = await startServer();
  const { admin, eventId, eventPath, guest, checkInMember } = await createEventWithGuest(server);
  await createRespondent(server, eventId, 'maybe', 'Zoe Lara');
  await createRespondent(server, eventId, 'no', 'Berta Díaz');
  await createApplicant(server, { fullName: 'Abel Díaz' });
  await checkInMember(await createRespondent(server, eventId, 'going', 'Álvaro Soto'));
  const listNames = async (query) =>
    (await admin.listAll(`${eventPath}/guests?${query}`)).map(({ member }) => member.fullName);

  expect(await listNames('filter=all')).toEqual(['Álvaro Soto', guest.fullName, 'Zoe Lara']);
  expect(await listNames('filter=expected')).toEqual([guest.fullName]);
  expect(await listNames('filter=checkedIn')).toEqual(['Álvaro Soto']);
  expect(await listNames('q=DIAZ')).toEqual([guest.fullName, 'Berta Díaz']);
  expect(await listNames('q=diaz&filter=expected')).toEqual([guest.fullName]);
  expect(await listNames(`q=${guest.memberNumber}%20`)).toEqual([guest.fullName]);

  await Promise.all(
    Array.from({ length: 22 }, () => createRespondent(server, eventId, 'going', 'Eva Díaz')),
  );
  expect(await listNames('q=diaz')).toEqual([
    ...Array(22).fill('Eva Díaz'),
    guest.fullName,
    'Berta Díaz',
  ]);
});

test('the export lists each guest with the entry in school time, and no formula', async ({
  server,
}) => {
  server.clock.setTime('2026-06-10T23:05:00Z');
  const { admin, eventId, eventPath, guest, checkInMember } = await createEventWithGuest(server);
  await createRespondent(server, eventId, 'maybe', '=SUMA(1;2)');
  await createRespondent(server, eventId, 'no');
  await checkInMember(guest);
  const csv = (await admin.call('GET', `${eventPath}/guests.csv`)).toString();

  expect(
    Papa.parse(csv, { header: true, delimiter: ';', skipEmptyLines: true }).data,
  ).toMatchObject([
    {
      Nombre: guest.fullName,
      Promoción: '2005',
      Correo: guest.email,
      Respuesta: 'Asistiré',
      Ingreso: '2026-06-10 19:05',
    },
    { Nombre: "'=SUMA(1;2)", Respuesta: 'Tal vez', Ingreso: '' },
  ]);
});
