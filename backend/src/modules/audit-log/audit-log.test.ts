import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { createTestEvent } from '@reencuentro/dev/testing/events';
import { publishOpportunity } from '@reencuentro/dev/testing/opportunities';
import { importRecords } from '@reencuentro/dev/testing/student-records';
import { test } from '@reencuentro/dev/testing/vitest';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { getActionLabel } from './labels';

async function listLabels(admin, q = admin.fullName) {
  const entries = await admin.listAll(`/admin/audit-log?q=${q}`);
  return entries.map(({ actionLabel, targetLabel }) => [actionLabel, targetLabel]).reverse();
}

test('successful writes and exports are logged; reads, previews and failures are not', async ({
  server,
}) => {
  const admin = await createAdministrator(server, { fullName: 'Olga Lara' });
  const member = await createApprovedMember(server);
  const { id } = await admin.call('POST', '/events', {
    title: 'Cena anual',
    place: 'Gimnasio',
    description: 'Cena',
    startsAt: '2040-03-01T20:00:00Z',
    endsAt: '2040-03-01T23:00:00Z',
  });
  await admin.call('PUT', `/events/${id}/check-ins/${member.id}`, {});
  await admin.call('PUT', `/events/${id}/check-ins/${member.id}`, { isWalkIn: true });
  await admin.call('GET', `/events/${id}/guests`);
  await admin.call('GET', `/events/${id}/guests.csv`);
  await admin.call('DELETE', `/events/${id}`, { targetType: 'user', targetId: member.id });
  await admin.request('POST', `/admin/users/${member.id}/approve`);
  for (const dryRun of ['true', 'false'])
    await importRecords(admin, 'Nombre;Promoción\nAna Soto;2005', {
      dryRun,
      fileName: 'padrón.csv',
    });
  const post = await member.call('POST', '/posts', { text: 'Hola' });
  await admin.call('POST', '/admin/content/hide', { targetType: 'post', targetId: post.id });
  for (const author of [admin, member])
    await author.call('DELETE', `/opportunities/${(await publishOpportunity(author)).id}`);

  expect(await listLabels(admin)).toEqual([
    ['Creó un evento', 'Cena anual'],
    ['Registró un ingreso', 'Ana Pérez · Cena anual'],
    ['Exportó la lista de asistentes', 'Cena anual'],
    ['Eliminó un evento', 'Cena anual'],
    ['Importó un archivo al padrón', 'padrón.csv'],
    ['Ocultó una publicación', 'Ana Pérez'],
    ['Creó una oportunidad', 'Olga Lara'],
    ['Eliminó una oportunidad', 'Olga Lara'],
  ]);
  expect(await listLabels(admin, '')).toEqual(await listLabels(admin));
});

test('an action whose entry cannot be written has no effect', async ({
  server,
  onTestFinished,
}) => {
  const [admin, applicant] = await Promise.all([
    createAdministrator(server),
    createApplicant(server),
  ]);
  const eventPath = `/events/${(await createTestEvent(admin)).id}`;
  const alterEntries = (clause) =>
    sql.raw(`alter table audit_entries ${clause}`).execute(server.database);
  await alterEntries('add constraint refuse_inserts check (false) not valid');
  onTestFinished(() => alterEntries('drop constraint refuse_inserts'));

  for (const request of [
    ['DELETE', eventPath],
    ['POST', '/admin/users/approve', { applicants: [{ id: applicant.id }] }],
    ['GET', '/admin/users.csv'],
  ]) {
    expect((await admin.request(...request)).body.code).toBe('internal_error');
  }
  expect((await importRecords(admin, 'Nombre;Promoción\nLuis Vera;2005')).status).toBe(500);

  expect((await admin.request('GET', eventPath)).status).toBe(200);
  expect((await applicant.call('GET', '/me')).status).toBe('pending');
  expect(await admin.listAll('/admin/student-records?q=vera')).toEqual([]);
});

test('entries outlive a deleted actor and target and keep nothing of them', async ({ server }) => {
  const [admin, reader] = [await createAdministrator(server), await createAdministrator(server)];
  const applicant = await createApplicant(server, { fullName: 'Ximena Quiroga' });
  await admin.call('POST', '/admin/users/approve', { applicants: [{ id: applicant.id }] });
  expect(await listLabels(reader, 'ximena')).toEqual([
    ['Aprobó una solicitud en lote', 'Ximena Quiroga'],
  ]);

  await server.database.deleteFrom('users').where('id', 'in', [admin.id, applicant.id]).execute();
  const rows = JSON.stringify(
    await server.database.selectFrom('auditEntries').selectAll().execute(),
  );
  for (const text of [admin, applicant].flatMap(({ id, fullName, email }) => [id, fullName, email]))
    expect(rows).not.toContain(text);
  expect((await reader.call('GET', '/admin/audit-log')).items[0]).toMatchObject({
    actorLabel: 'Cuenta eliminada',
    targetLabel: 'Cuenta eliminada',
  });
});

test('an action without a label of its own reads as Spanish', () => {
  expect(getActionLabel({ action: 'archiveAlbum', method: 'POST', resource: 'albums' })).toBe(
    'Hizo un cambio en un álbum',
  );
  expect(getActionLabel({ action: 'createBanner', method: 'POST', resource: null })).toBe(
    'Creó un elemento de la comunidad',
  );
});
