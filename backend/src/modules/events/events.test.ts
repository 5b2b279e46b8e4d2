import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createRespondent, createTestEvent } from '@reencuentro/dev/testing/events';
import { listStoredFiles, uploadMedia } from '@reencuentro/dev/testing/media';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { addHours } from 'date-fns/addHours';
import ICAL from 'ical.js';
import { expect } from 'vitest';

import { sendEventReminderJob } from './notifications';

async function listNotifications(server, member) {
  await waitForJobs(server);
  const notifications = await member.listAll('/notifications');
  return notifications.filter(({ category }) => category === 'events');
}

async function listHeadings(server, member) {
  return (await listNotifications(server, member))
    .map(({ title }) => title.split(':')[0])
    .reverse();
}

/** The respondents join after the announcement, so they start with no notifications. */
async function createAnsweredEvent(server) {
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin);
  await waitForJobs(server);
  const [going, maybe, notGoing] = await Promise.all(
    ['going', 'maybe', 'no'].map((answer) => createRespondent(server, event.id, answer)),
  );
  return { admin, event, eventPath: `/events/${event.id}`, going, maybe, notGoing };
}

test('a new event notifies every approved member but its creator, in school time', async ({
  server,
}) => {
  server.clock.setTime('2099-03-15T12:00:00Z');
  const [admin, member, applicant] = await Promise.all([
    createAdministrator(server),
    createApprovedMember(server),
    createApplicant(server),
  ]);
  const event = await createTestEvent(admin, { startsAt: '2099-06-10T23:00:00Z' });
  await createTestEvent(admin, { startsAt: '2020-01-01T12:00:00Z' });

  expect(await listHeadings(server, admin)).toEqual([]);
  expect(await listNotifications(server, member)).toMatchObject([
    {
      title: 'Nuevo evento: Cena anual',
      body: 'El miércoles 10 de junio, 19:00 (hora del colegio) · Patio central',
      targetRoute: `/events/${event.id}`,
    },
  ]);
  await admin.call('POST', `/admin/users/${applicant.id}/approve`);
  expect(await listHeadings(server, applicant)).toEqual([]);
});

test('a change and a cancellation notify going and maybe, once each', async ({ server }) => {
  const { admin, event, eventPath, going, maybe, notGoing } = await createAnsweredEvent(server);
  await admin.call('PATCH', eventPath, { ...event, capacity: 50 });
  await admin.call('PATCH', eventPath, {});
  expect(await admin.call('PATCH', eventPath, { place: 'Gimnasio' })).toMatchObject({
    place: 'Gimnasio',
    capacity: 50,
    description: event.description,
  });
  await admin.call('POST', `${eventPath}/cancel`);
  await admin.call('POST', `${eventPath}/cancel`);
  server.clock.setTime(addHours(event.startsAt, -23));

  for (const member of [going, maybe]) {
    expect(await listHeadings(server, member)).toEqual(['Evento actualizado', 'Evento cancelado']);
  }
  expect(await listHeadings(server, notGoing)).toEqual([]);
  expect((await notGoing.request('PUT', `${eventPath}/rsvp`, { answer: 'going' })).body.code).toBe(
    'event_cancelled',
  );
});

test('deleting an upcoming event leaves only a cancellation that opens the list', async ({
  server,
}) => {
  const { admin, eventPath, going } = await createAnsweredEvent(server);
  await admin.call('PATCH', eventPath, { place: 'Gimnasio' });
  await admin.call('DELETE', eventPath);

  expect((await going.request('GET', eventPath)).status).toBe(404);
  expect(await listNotifications(server, going)).toMatchObject([
    { title: 'Evento cancelado: Cena anual', targetRoute: '/events' },
  ]);
});

test('the reminder follows a moved event and is sent once, 24 hours before', async ({ server }) => {
  const { admin, event, eventPath, going, maybe, notGoing } = await createAnsweredEvent(server);
  const movedEvent = await admin.call('PATCH', eventPath, {
    startsAt: addHours(event.startsAt, 48),
    endsAt: addHours(event.endsAt, 48),
  });

  server.clock.setTime(addHours(movedEvent.startsAt, -25));
  expect(await listHeadings(server, going)).toEqual(['Evento actualizado']);
  server.clock.setTime(addHours(movedEvent.startsAt, -24));
  expect(await listHeadings(server, going)).toEqual(['Evento actualizado', 'Recordatorio']);
  await sendEventReminderJob.run(server.context, movedEvent);
  expect(await listHeadings(server, maybe)).toEqual(['Evento actualizado', 'Recordatorio']);
  expect(await listHeadings(server, notGoing)).toEqual([]);
});

test.for([
  ['endsAt', '2001-01-01T00:00:00Z'],
  ['startsAt', 'mañana'],
  ['capacity', 0],
  ['capacity', 2 ** 31],
  ['title', '  '],
  ['coverKey', crypto.randomUUID()],
])('POST and PATCH return 400 for %s %j', async ([fieldName, value], { server }) => {
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin);
  const responses = [
    await admin.request('POST', '/events', { ...event, [fieldName]: value }),
    await admin.request('PATCH', `/events/${event.id}`, { [fieldName]: value }),
  ];
  for (const { status, body } of responses)
    expect([status, Object.keys(body.fields)]).toEqual([400, [fieldName]]);
  expect(await admin.call('GET', `/events/${event.id}`)).toEqual(event);
});

test('lists page upcoming events soonest first and past events latest first', async ({
  startServer,
}) => {
  const admin = await createAdministrator(await startServer());
  const now = Date.now();
  const hourOffsets = [-90, -50, 5, ...Array(21).fill(30), 60];
  const startTimes = hourOffsets.map((hours) => addHours(now, hours).toISOString());
  await Promise.all(startTimes.map((startsAt) => createTestEvent(admin, { startsAt })));
  const listStartTimes = async (path) =>
    (await admin.listAll(path)).map(({ startsAt }) => startsAt);

  expect(await listStartTimes('/events?period=upcoming')).toEqual(startTimes.slice(2));
  expect(await listStartTimes('/events?period=past')).toEqual(startTimes.slice(0, 2).reverse());
  expect(await listStartTimes('/events')).toEqual(startTimes.toReversed());
});

test('a cover outlives its uploader and is deleted when replaced or with its event', async ({
  server,
}) => {
  const [uploader, admin] = await Promise.all([
    createAdministrator(server),
    createAdministrator(server),
  ]);
  const { id } = await createTestEvent(uploader, { coverKey: (await uploadMedia(uploader)).key });
  await server.database.deleteFrom('users').where('id', '=', uploader.id).execute();
  const { cover } = await admin.call('GET', `/events/${id}`);
  expect((await fetch(cover.url)).status).toBe(200);

  const { key } = await uploadMedia(admin);
  expect((await admin.call('PATCH', `/events/${id}`, { coverKey: key })).cover.key).toBe(key);
  expect((await fetch(cover.url)).status).toBe(404);
  await admin.call('DELETE', `/events/${id}`);
  await waitForJobs(server);
  expect(await listStoredFiles(server)).toEqual([]);
});

test('a calendar parser recovers all of the text of the calendar file', async ({ server }) => {
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin, {
    title: 'Cena, baile; y más 🎓',
    startsAt: '2027-04-10T23:00:00Z',
    place: 'Salón Ñuñoa, piso 2; patio',
    description: `Programa:\n19:00, cóctel; C:\\nuevo\n\nEND:VEVENT\n${'ñandú 🎓 '.repeat(40)}fin`,
  });
  const { body, headers } = await admin.request('GET', `/events/${event.id}/calendar.ics`);
  const parsedEvent = new ICAL.Event(
    ICAL.Component.fromString(body.toString()).getFirstSubcomponent('vevent'),
  );

  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(event).toMatchObject({
    id: parsedEvent.uid,
    title: parsedEvent.summary,
    place: parsedEvent.location,
    description: parsedEvent.description,
    startsAt: parsedEvent.startDate.toJSDate().toISOString(),
    endsAt: parsedEvent.endDate.toJSDate().toISOString(),
  });
});
