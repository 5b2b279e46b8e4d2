import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { ACTIVE_MEMBER_MARKER, createActiveMember } from '@reencuentro/dev/testing/active-member';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';
import { createTestEvent } from '@reencuentro/dev/testing/events';
import { listStoredFiles, uploadMedia } from '@reencuentro/dev/testing/media';
import { retryFailedJobs, waitForJobs } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import { waitUntil } from '@reencuentro/dev/testing/wait-until';
import { sql } from 'kysely';
import { expect } from 'vitest';

function requestDeletion(server, { email, password }) {
  return server.anonymous.request('POST', '/auth/delete-account', { email, password });
}

/** The tables, in any schema, that have a row containing one of `values`. */
async function findTablesContaining({ database }, values) {
  const { rows: tables } = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(database);
  const searches = tables.map(
    ({ name }) =>
      sql`select ${name} as name from ${sql.raw(name)} as candidate where candidate::text ~* ${values.join('|')}`,
  );
  const { rows } = await sql.join(searches, sql` union `).execute(database);
  return rows.map(({ name }) => name);
}

async function listWrongCounters({ database }) {
  const { rows } = await sql`
    select 'like_count' as counter from posts where like_count <> (select count(*) from likes where post_id = posts.id)
    union select 'comment_count' from posts
      where comment_count <> (select count(*) from comments where post_id = posts.id and not hidden)
    union select 'vote_count' from poll_options
      where vote_count <> (select count(*) from poll_votes where option_id = poll_options.id)
    union select 'going_count' from events
      where going_count <> (select count(*) from rsvps where event_id = events.id and answer = 'going')
  `.execute(database);
  return rows;
}

test('nothing remains of a member who used every feature', async ({ startServer }) => {
  const server = await startServer();
  const { admin, member, connection, ownPost, otherPost, tournament } =
    await createActiveMember(server);
  const standings = await connection.call('GET', `${tournament.path}/standings`);
  const { media } = await member.call('GET', '/me/export');
  const personalValues = [
    ACTIVE_MEMBER_MARKER,
    member.id,
    member.memberNumber,
    ownPost.id,
    'te mencionó',
    ...media.map(({ key }) => key),
  ];
  expect((await findTablesContaining(server, personalValues)).length).toBeGreaterThan(24);

  await admin.call('POST', `/admin/users/${member.id}/suspend`, { reason: ACTIVE_MEMBER_MARKER });
  expect((await requestDeletion(server, member)).status).toBe(204);
  await waitForJobs(server);

  expect(await findTablesContaining(server, personalValues)).toEqual([]);
  expect((await listStoredFiles(server)).sort()).toEqual(
    ['feed', 'full', 'thumbnail'].map((size) => `${otherPost.mediaKeys[0]}.${size}`),
  );
  expect(server.logLines.join()).not.toContain(ACTIVE_MEMBER_MARKER);
  expect(await listWrongCounters(server)).toEqual([]);
  expect(await connection.listAll('/posts')).toMatchObject([
    { id: otherPost.id, likeCount: 1, commentCount: 1, mentions: [] },
  ]);
  expect(await connection.call('GET', `${tournament.path}/standings`)).toEqual(standings);
  const [team] = await connection.listAll(`${tournament.path}/teams`);
  expect(team.players).toMatchObject([{ member: null, guestName: null }]);
});

test.for(['pending', 'rejected', 'approved', 'suspended'])(
  'deleting an account that is %s ends its session and frees its address',
  async (status, { server }) => {
    const account = await createApplicant(server, {
      status,
      rejectReason: status === 'rejected' ? 'Sin registro' : null,
    });
    expect((await requestDeletion(server, { ...account, password: 'incorrecta' })).status).toBe(
      401,
    );
    expect((await requestDeletion(server, account)).status).toBe(204);

    expect((await account.request('GET', '/me')).status).toBe(401);
    expect((await server.anonymous.request('POST', '/auth/register', account)).status).toBe(201);
  },
);

test("an administrator's albums and event covers stay after they leave", async ({ server }) => {
  const [admin, colleague] = [await createAdministrator(server), await createAdministrator(server)];
  const { albumPath } = await createTestAlbum(admin, 2);
  const event = await createTestEvent(admin, { coverKey: (await uploadMedia(admin)).key });
  expect((await requestDeletion(server, admin)).status).toBe(204);
  await waitForJobs(server);

  const images = [
    ...(await colleague.listAll(`${albumPath}/photos`)),
    (await colleague.call('GET', `/events/${event.id}`)).cover,
  ];
  const downloads = await Promise.all(images.map(({ url }) => fetch(url)));
  expect(downloads.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('of the last two administrators who leave at once, one is refused', async ({
  startServer,
}) => {
  const server = await startServer();
  const admins = [await createAdministrator(server), await createAdministrator(server)];
  const responses = await Promise.all(admins.map((admin) => requestDeletion(server, admin)));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('members with hundreds of posts and likes are deleted while others write', async ({
  server,
}) => {
  const members = await Promise.all(Array.from({ length: 5 }, () => createApprovedMember(server)));
  const [deletedMembers, writers] = [members.slice(0, 2), members.slice(2)];
  const { rows: posts } = await sql`
    insert into posts (id, author_id, text, created_at)
    select gen_random_uuid(), author_id, 'Hola', now()
    from unnest(${members.slice(0, 3).map(({ id }) => id)}::uuid[], array[210, 30, 100]) as authors (author_id, post_count),
      generate_series(1, post_count)
    order by 1 returning id
  `.execute(server.database);
  await sql`
    insert into likes (post_id, user_id) select id, unnest(${members.map(({ id }) => id)}::uuid[]) from posts
  `.execute(server.database);

  let isDeleting = true;
  const writeStatuses = [];
  const writing = writers.map(async (writer) => {
    while (isDeleting && posts.length > 0) {
      const path = `/posts/${posts.pop().id}`;
      for (const request of [
        ['DELETE', `${path}/like`],
        ['POST', `${path}/comments`, { text: 'Hola' }],
        ['PUT', `${path}/like`],
        ['DELETE', path],
      ]) {
        writeStatuses.push((await writer.request(...request)).status);
      }
    }
  });
  const responses = await Promise.all(
    deletedMembers.map((member) => requestDeletion(server, member)),
  );
  await waitForJobs(server);
  isDeleting = false;
  await Promise.all(writing);
  await retryFailedJobs(server);

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  expect(writeStatuses).toContain(200);
  expect(Math.max(...writeStatuses)).toBeLessThan(500);
  expect(
    await findTablesContaining(
      server,
      deletedMembers.map(({ id }) => id),
    ),
  ).toEqual([]);
  expect(await listWrongCounters(server)).toEqual([]);
});

test('the account disappears at once, and its job yields to a write that forms a lock cycle', async ({
  startServer,
}) => {
  const server = await startServer();
  const { admin, member, connection, ownPost } = await createActiveMember(server);

  await server.database.transaction().execute(async (transaction) => {
    await sql`select from events for update`.execute(transaction);
    expect((await requestDeletion(server, member)).status).toBe(204);

    expect((await member.request('GET', '/me')).status).toBe(401);
    expect((await server.anonymous.request('POST', '/auth/login', member)).status).toBe(401);
    expect((await connection.request('GET', `/members/${member.id}`)).status).toBe(404);
    expect((await connection.request('GET', `/posts/${ownPost.id}`)).status).toBe(404);
    expect((await admin.request('POST', `/admin/users/${member.id}/reinstate`)).status).toBe(404);
    expect((await admin.listAll('/admin/users')).map(({ id }) => id)).not.toContain(member.id);

    const selectWaiters = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await waitUntil(async () => (await selectWaiters.execute(transaction)).rows.length > 0);
    await transaction.deleteFrom('events').execute();
  });
  await waitForJobs(server);
  await retryFailedJobs(server);
  expect(await findTablesContaining(server, [member.id])).toEqual([]);
});
