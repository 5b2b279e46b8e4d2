import { MAX_TEAM_COUNT } from '@reencuentro/contracts/teams';
import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { buildResult, createTestTournament } from '@reencuentro/dev/testing/tournaments';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

const GUEST = { member: null, guestName: 'Zoe Lara' };
const ANONYMOUS_PLAYER = { member: null, guestName: null };

async function createCupWithPlayer(server) {
  const [admin, player] = await Promise.all([
    createAdministrator(server),
    createApprovedMember(server),
  ]);
  const cup = await createTestTournament(admin, [
    { name: 'A', memberIds: [player.id], guestNames: [GUEST.guestName] },
    'B',
  ]);
  return { ...cup, admin, player, teamPath: `/teams/${cup.teams.A.id}` };
}

test('a member plays for one team of a tournament, also under concurrent requests', async ({
  server,
}) => {
  const { admin, player } = await createCupWithPlayer(server);
  const { path } = await createTestTournament(admin);
  const responses = await Promise.all(
    ['A', 'B', 'C'].map((name) =>
      admin.request('POST', `${path}/teams`, { name, memberIds: [player.id] }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(responses.find(({ status }) => status === 409).body).toMatchObject({
    code: 'player_on_other_team',
    fields: { 'memberIds.0': expect.stringContaining(player.id) },
  });
  const teams = await player.listAll(`${path}/teams`);
  expect(teams).toMatchObject([{ memberIds: [player.id] }]);
  expect(await player.call('GET', path)).toMatchObject({ teamCount: 1, ownTeamId: teams[0].id });
});

test('a refused change leaves the team as it was', async ({ server }) => {
  const { admin, teams, teamPath } = await createCupWithPlayer(server);
  const applicant = await createApplicant(server);
  for (const [changes, expectedCode] of [
    [{ name: 'b' }, 'team_name_taken'],
    [{ name: 'C', memberIds: [applicant.id] }, 'player_not_member'],
    [{ memberIds: [crypto.randomUUID()] }, 'player_not_member'],
    [{ guestNames: [' '] }, 'invalid_input'],
  ]) {
    expect((await admin.request('PATCH', teamPath, changes)).body.code).toBe(expectedCode);
  }
  expect(await admin.call('PATCH', teamPath, {})).toEqual(teams.A);
});

test("a deleted player's entry stays anonymous and the standings do not change", async ({
  server,
}) => {
  const { admin, player, path, teamPath, addMatch } = await createCupWithPlayer(server);
  await addMatch('A', 'B', buildResult(2, 1));
  const expectedStandings = await admin.call('GET', `${path}/standings`);
  await server.database.deleteFrom('users').where('id', '=', player.id).execute();

  expect(await admin.call('GET', `${path}/standings`)).toEqual(expectedStandings);
  expect(await admin.call('GET', teamPath)).toMatchObject({
    memberIds: [],
    players: [GUEST, ANONYMOUS_PLAYER],
  });
  const team = await admin.call('PATCH', teamPath, { memberIds: [], guestNames: [] });
  expect(team.players).toMatchObject([ANONYMOUS_PLAYER]);
});

test('a blocked or suspended player is anonymous to members and stays on the roster', async ({
  server,
}) => {
  const { admin, player, teamPath } = await createCupWithPlayer(server);
  const [blockedMember, member] = await Promise.all([
    createApprovedMember(server),
    createApprovedMember(server),
  ]);
  const anonymousRoster = { memberIds: [], players: [GUEST, ANONYMOUS_PLAYER] };
  await server.database
    .insertInto('blocks')
    .values({ blockerId: player.id, blockedId: blockedMember.id, createdAt: new Date() })
    .execute();
  expect(await blockedMember.call('GET', teamPath)).toMatchObject(anonymousRoster);
  expect((await member.call('GET', teamPath)).memberIds).toEqual([player.id]);

  await admin.call('POST', `/admin/users/${player.id}/suspend`, { reason: 'Spam' });
  expect(await member.call('GET', teamPath)).toMatchObject(anonymousRoster);
  const { memberIds } = await admin.call('GET', teamPath);
  expect((await admin.call('PATCH', teamPath, { memberIds })).memberIds).toEqual([player.id]);
});

test('a team is deleted with its fixtures, unless it has played', async ({ server }) => {
  const { admin, path, teamPath, addMatch } = await createCupWithPlayer(server);
  await addMatch('A', 'B');
  const playedMatch = await addMatch('B', 'A', buildResult(0, 0));
  expect(await admin.request('DELETE', teamPath)).toMatchObject({
    status: 409,
    body: { code: 'team_has_played' },
  });
  expect(await admin.listAll(`${path}/matches`)).toHaveLength(2);

  await admin.call('DELETE', `/matches/${playedMatch.id}`);
  await admin.call('DELETE', teamPath);
  expect(await admin.listAll(`${path}/matches`)).toEqual([]);
  expect(await admin.listAll(`${path}/teams`)).toMatchObject([{ name: 'B' }]);
});

test('a tournament with MAX_TEAM_COUNT teams pages, schedules and refuses one more', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const names = Array.from({ length: MAX_TEAM_COUNT }, (_value, index) => `Promo ${1950 + index}`);
  const { path } = await createTestTournament(admin, names.toReversed());

  expect((await admin.call('GET', `${path}/teams`)).items).toHaveLength(20);
  expect((await admin.listAll(`${path}/teams`)).map(({ name }) => name)).toEqual(names);
  expect((await admin.call('GET', `${path}/standings`)).items).toHaveLength(MAX_TEAM_COUNT);
  expect((await admin.request('POST', `${path}/teams`, { name: 'Otro' })).status).toBe(409);
  expect(
    await admin.call('POST', `${path}/schedule`, {
      startsAt: '2027-03-06T13:00:00Z',
      isDouble: true,
    }),
  ).toEqual({
    matchCount: MAX_TEAM_COUNT * (MAX_TEAM_COUNT - 1),
  });
});
