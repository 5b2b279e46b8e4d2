import { MAX_OPPORTUNITIES_PER_DAY } from '@reencuentro/contracts/opportunities';
import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { buildOpportunity, publishOpportunity } from '@reencuentro/dev/testing/opportunities';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

async function createOpportunityWithReader(server, fields) {
  const [author, reader] = await Promise.all([
    createApprovedMember(server),
    createApprovedMember(server),
  ]);
  const opportunity = await publishOpportunity(author, fields);
  return { author, reader, opportunity, path: `/opportunities/${opportunity.id}` };
}

async function listIds(member, query = '') {
  return (await member.listAll(`/opportunities?${query}`)).map(({ id }) => id);
}

async function countNotifications(member, path) {
  return (await member.listAll('/notifications')).filter(({ targetRoute }) => targetRoute === path)
    .length;
}

test("an opportunity lasts through its expiry date in the school's time zone", async ({
  startServer,
}) => {
  const server = await startServer({ settings: { SCHOOL_TIME_ZONE: 'America/Bogota' } });
  server.clock.setTime('2027-03-16T04:30:00Z');
  const { author, reader, opportunity, path } = await createOpportunityWithReader(server, {
    expiresAt: '2027-03-15',
  });
  expect(await reader.listAll('/opportunities')).toMatchObject([
    { expiresAt: '2027-03-15', isExpired: false },
  ]);

  server.clock.setTime('2027-03-16T05:00:00Z');
  expect(await listIds(reader)).toEqual([]);
  expect((await reader.request('GET', path)).status).toBe(404);
  expect((await author.call('GET', '/opportunities/cities')).items).toEqual([]);
  expect(await author.listAll('/opportunities')).toMatchObject([
    { expiresAt: '2027-03-15', isExpired: true },
  ]);
  expect(await listIds(author, 'scope=own')).toEqual([opportunity.id]);
  expect(await listIds(author, 'scope=current')).toEqual([]);

  await author.call('PATCH', path, { title: 'Otro cargo', expiresAt: '2027-03-15' });
  await author.call('PATCH', path, { expiresAt: '2027-03-16' });
  expect(await reader.listAll('/opportunities')).toMatchObject([{ title: 'Otro cargo' }]);
  expect(await listIds(reader, 'scope=own')).toEqual([]);
});

test('the city filter ignores accents and case, and combines with type and paging', async ({
  startServer,
}) => {
  const server = await startServer();
  const [admin, member] = await Promise.all([
    createAdministrator(server),
    createApprovedMember(server),
  ]);
  for (const city of [...Array(20).fill('Bogotá'), 'BOGOTA', 'Limache'])
    await publishOpportunity(admin, { city });
  const benefit = await publishOpportunity(member, { type: 'benefit', city: 'bogotá' });

  for (const city of ['bogota', ' BOGOTÁ ', 'Bogota\u0301']) {
    expect(new Set(await listIds(member, `type=job&city=${encodeURIComponent(city)}`)).size).toBe(
      21,
    );
  }
  expect(await listIds(member, 'type=benefit&city=')).toEqual([benefit.id]);
  expect(await listIds(member, 'city=%25%00')).toEqual([]);
  await member.call('PATCH', `/opportunities/${benefit.id}`, { city: 'Lima' });
  expect(await listIds(member, 'city=lima')).toEqual([benefit.id]);
  expect((await member.call('GET', '/opportunities/cities?type=job')).items).toEqual([
    'Bogotá',
    'Limache',
  ]);
});

test('invalid fields get a 400 that names them, on create and on update', async ({ server }) => {
  const { author, opportunity, path } = await createOpportunityWithReader(server, {
    description: '🎓'.repeat(3000),
  });
  for (const fields of [
    { type: 'sale' },
    { title: ' ' },
    { description: 'a'.repeat(3001) },
    { contact: 'javascript:alert(1)' },
    { expiresAt: '2020-01-01' },
    { expiresAt: '2090-02-30' },
  ]) {
    for (const { status, body } of [
      await author.request('POST', '/opportunities', buildOpportunity(fields)),
      await author.request('PATCH', path, fields),
    ]) {
      expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fields)]);
    }
  }
  expect(await author.call('PATCH', path, { isOfficial: true, hidden: true })).toEqual(opportunity);
});

test("only its author changes a member's opportunity; any administrator changes an official one", async ({
  server,
}) => {
  const { reader, path } = await createOpportunityWithReader(server);
  const [admin, otherAdmin] = await Promise.all([
    createAdministrator(server),
    createAdministrator(server),
  ]);
  const officialPath = `/opportunities/${(await publishOpportunity(admin)).id}`;
  for (const [caller, targetPath] of [
    [reader, path],
    [admin, path],
    [reader, officialPath],
  ]) {
    expect((await caller.request('PATCH', targetPath, { title: 'Otro' })).status).toBe(403);
    expect((await caller.request('DELETE', targetPath)).status).toBe(403);
  }
  expect((await otherAdmin.call('PATCH', officialPath, { title: 'Otro' })).isOfficial).toBe(true);

  await server.database
    .updateTable('users')
    .set({ role: 'member' })
    .where('id', '=', admin.id)
    .execute();
  expect((await admin.call('PATCH', officialPath, { title: 'Mío' })).isOfficial).toBe(false);
});

test('a publication notifies the other members once, and its deletion withdraws that', async ({
  server,
}) => {
  const { author, reader, path } = await createOpportunityWithReader(server);
  await author.call('PATCH', path, { expiresAt: '2091-01-01' });
  await waitForJobs(server);
  expect(await countNotifications(reader, path)).toBe(1);
  expect(await countNotifications(author, path)).toBe(0);

  await author.call('DELETE', path);
  expect(await countNotifications(reader, path)).toBe(0);
  expect((await author.request('GET', path)).status).toBe(404);
});

test("a member's daily limit counts deleted publications, but not refused or repeated requests", async ({
  server,
}) => {
  const { author, reader, path } = await createOpportunityWithReader(server);
  const requestPublication = (key, fields) =>
    author.request('POST', '/opportunities', buildOpportunity(fields), { 'idempotency-key': key });
  await author.call('DELETE', path);
  expect((await requestPublication('expired', { expiresAt: '2020-01-01' })).status).toBe(400);

  const responses = await Promise.all(
    Array.from({ length: MAX_OPPORTUNITIES_PER_DAY }, (_value, index) =>
      requestPublication(`key-${index}`),
    ),
  );
  expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
    { status: 429, body: { code: 'opportunity_limit_reached' } },
  ]);

  const acceptedIndex = responses.findIndex(({ status }) => status === 201);
  expect((await requestPublication(`key-${acceptedIndex}`)).body).toEqual(
    responses[acceptedIndex].body,
  );
  expect((await publishOpportunity(reader)).authorId).toBe(reader.id);
});

test.for(
  Object.entries({
    'is hidden': (database, { opportunity }) =>
      database.updateTable('opportunities').set({ hidden: true }).where('id', '=', opportunity.id),
    'has a blocked author': (database, { author, reader }) =>
      database
        .insertInto('blocks')
        .values({ blockerId: reader.id, blockedId: author.id, createdAt: new Date() }),
    'has a suspended author': (database, { author }) =>
      database.updateTable('users').set({ status: 'suspended' }).where('id', '=', author.id),
    'has a deleted author': (database, { author }) =>
      database.deleteFrom('users').where('id', '=', author.id),
  }),
)(
  'an opportunity that %s is absent from every route',
  async ([city, buildStatement], { server }) => {
    const fixture = await createOpportunityWithReader(server, { city });
    const { reader, opportunity, path } = fixture;
    await waitForJobs(server);
    await buildStatement(server.database, fixture).execute();

    expect(await listIds(reader)).not.toContain(opportunity.id);
    expect((await reader.call('GET', '/opportunities/cities')).items).not.toContain(city);
    expect((await reader.request('GET', path)).status).toBe(404);
    expect(await countNotifications(reader, path)).toBe(0);
  },
);
