import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { waitForJobs } from '@reencuentro/dev/testing/test-server';
import { buildResult, createTestTournament } from '@reencuentro/dev/testing/tournaments';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

async function listCupNotifications(member) {
  return (await member.listAll('/notifications')).filter(({ category }) => category === 'cup');
}

test('the list pages through active, upcoming and finished tournaments', async ({
  startServer,
}) => {
  const admin = await createAdministrator(await startServer());
  const statuses = ['active', 'upcoming', 'finished'];
  for (let index = 0; index < 24; index += 1) {
    await admin.call('POST', '/tournaments', {
      name: 'Copa',
      season: '2027',
      sport: 'Fútbol',
      status: statuses[index % 3],
    });
  }
  expect((await admin.listAll('/tournaments')).map(({ status }) => status)).toEqual(
    statuses.flatMap((status) => Array(8).fill(status)),
  );
  expect(await admin.listAll('/tournaments?status=finished')).toHaveLength(8);
});

test('a new tournament notifies every other member', async ({ server }) => {
  const [admin, member] = await Promise.all([
    createAdministrator(server),
    createApprovedMember(server),
  ]);
  await member.call('PUT', '/me/push-token', { token: 'cup-device', platform: 'ios' });
  const { path } = await createTestTournament(admin);
  await waitForJobs(server);

  expect(await listCupNotifications(member)).toMatchObject([
    { category: 'cup', targetRoute: path },
  ]);
  expect(server.pushGateway.deliveries).toMatchObject([
    { token: 'cup-device', title: 'Nuevo torneo' },
  ]);
  expect(await listCupNotifications(admin)).toEqual([]);
});

test('only a finished tournament has a champion, from its own teams', async ({ server }) => {
  const admin = await createAdministrator(server);
  const { path, teams } = await createTestTournament(admin, ['A']);
  const otherTeam = (await createTestTournament(admin, ['B'])).teams.B;
  const sendChanges = async (changes) => (await admin.request('PATCH', path, changes)).body;

  expect((await sendChanges({ championTeamId: teams.A.id })).code).toBe(
    'champion_requires_finished',
  );
  expect((await sendChanges({ status: 'finished', championTeamId: otherTeam.id })).code).toBe(
    'team_not_in_tournament',
  );
  await sendChanges({ status: 'finished', championTeamId: teams.A.id });
  expect(await sendChanges({ name: 'Liga' })).toMatchObject({
    name: 'Liga',
    status: 'finished',
    championName: 'A',
  });
  expect(await sendChanges({ status: 'active' })).toMatchObject({ championName: null });
});

test('the champion follows the results until an administrator names one', async ({ server }) => {
  const admin = await createAdministrator(server);
  const { id, path, teams, addMatch } = await createTestTournament(admin, ['A', 'B', 'C']);
  const getChampionName = async () =>
    (await admin.listAll('/tournaments')).find((tournament) => tournament.id === id).championName;
  await addMatch('B', 'A', buildResult(1, 0));
  expect(await getChampionName()).toBeNull();
  expect((await admin.call('PATCH', path, { status: 'finished' })).championName).toBe('B');

  await admin.call('PATCH', `/teams/${teams.C.id}`, { groupName: 'A' });
  expect(await getChampionName()).toBeNull();
  const final = await addMatch('B', 'C', {
    ...buildResult(0, 0),
    stage: 'final',
    homePenalties: 2,
    awayPenalties: 3,
  });
  expect(await getChampionName()).toBe('C');
  await admin.call('PATCH', `/matches/${final.id}`, { homeScore: 1 });
  expect(await getChampionName()).toBe('B');
  await admin.call('PATCH', path, { championTeamId: teams.A.id });
  expect(await getChampionName()).toBe('A');
});

test('deleting a tournament removes its teams, matches, posts and notifications', async ({
  startServer,
}) => {
  const server = await startServer();
  const [admin, player] = await Promise.all([
    createAdministrator(server),
    createApprovedMember(server),
  ]);
  const { id, path, teams, addMatch } = await createTestTournament(admin, [
    { name: 'A', memberIds: [player.id] },
    'B',
  ]);
  await addMatch('A', 'B', buildResult(1, 0));
  await admin.call('PATCH', path, { status: 'finished', championTeamId: teams.A.id });
  await server.database
    .insertInto('posts')
    .values({
      id: crypto.randomUUID(),
      authorId: player.id,
      tournamentId: id,
      text: 'Gol',
      createdAt: new Date(),
    })
    .execute();
  await waitForJobs(server);
  await admin.call('DELETE', path);

  for (const table of ['teams', 'players', 'matches', 'posts']) {
    expect(await server.database.selectFrom(table).select('id').execute(), table).toEqual([]);
  }
  expect(await listCupNotifications(player)).toEqual([]);
  for (const suffix of ['', '/standings', '/teams', '/matches']) {
    expect((await player.request('GET', `${path}${suffix}`)).status).toBe(404);
  }
});
