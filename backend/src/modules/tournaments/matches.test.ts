import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { buildResult, createTestTournament } from '@reencuentro/dev/testing/tournaments';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

async function listResultNotifications(member) {
  const notifications = await member.listAll('/notifications');
  return notifications.filter(({ title }) => title.startsWith('Resultado'));
}

test('an invalid match gets a 400 that names the field, on create and on update', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const { path, teams, addMatch, buildMatchBody } = await createTestTournament(admin, ['A', 'B']);
  const otherTeam = (await createTestTournament(admin, ['C'])).teams.C;
  const match = await addMatch('A', 'B');
  const levelFinal = { ...buildResult(1, 1), stage: 'final' };

  for (const [fields, expectedCode, expectedField] of [
    [{ awayTeamId: teams.A.id }, 'same_team', 'awayTeamId'],
    [{ homeTeamId: otherTeam.id }, 'team_not_in_tournament', 'homeTeamId'],
    [{ status: 'played' }, 'score_required', 'homeScore'],
    [{ status: 'played', homeScore: 0 }, 'score_required', 'awayScore'],
    [buildResult(-1, 0), 'invalid_input', 'homeScore'],
    [buildResult(1, 0.5), 'invalid_input', 'awayScore'],
    [
      { ...buildResult(1, 1), homePenalties: 4, awayPenalties: 3 },
      'penalties_not_allowed',
      'homePenalties',
    ],
    [levelFinal, 'penalties_required', 'awayPenalties'],
    [{ ...levelFinal, homePenalties: 3, awayPenalties: 3 }, 'penalties_required', 'awayPenalties'],
  ]) {
    for (const { status, body } of [
      await admin.request('POST', `${path}/matches`, buildMatchBody('A', 'B', fields)),
      await admin.request('PATCH', `/matches/${match.id}`, fields),
    ]) {
      expect([status, body.code, ...Object.keys(body.fields)]).toEqual([
        400,
        expectedCode,
        expectedField,
      ]);
    }
  }
  expect(await admin.listAll(`${path}/matches`)).toEqual([match]);
});

test('a correction keeps the shoot-out while the scores stay level', async ({ server }) => {
  const admin = await createAdministrator(server);
  const { addMatch } = await createTestTournament(admin, ['A', 'B']);
  const { id } = await addMatch('A', 'B', {
    ...buildResult(1, 1),
    stage: 'final',
    venue: 'Cancha 1',
    homePenalties: 4,
    awayPenalties: 3,
  });
  expect(await admin.call('PATCH', `/matches/${id}`, buildResult(2, 2))).toMatchObject({
    homePenalties: 4,
    stage: 'final',
    venue: 'Cancha 1',
  });
  expect(await admin.call('PATCH', `/matches/${id}`, { awayScore: 3 })).toMatchObject({
    ...buildResult(2, 3),
    homePenalties: null,
    awayPenalties: null,
  });
});

test('a result and its correction each notify players and followers once', async ({ server }) => {
  const admin = await createAdministrator(server);
  const [player, followingPlayer, follower, formerFollower] = await Promise.all(
    Array.from({ length: 4 }, () => createApprovedMember(server)),
  );
  const { path, addMatch } = await createTestTournament(admin, [
    { name: 'A', memberIds: [player.id, followingPlayer.id] },
    'B',
  ]);
  for (const member of [admin, followingPlayer, follower, follower, formerFollower]) {
    await member.call('PUT', `${path}/follow`);
  }
  await formerFollower.call('DELETE', `${path}/follow`);
  expect((await follower.call('GET', path)).isFollowing).toBe(true);
  expect((await formerFollower.call('GET', path)).isFollowing).toBe(false);

  const matchPath = `/matches/${(await addMatch('A', 'B')).id}`;
  for (const changes of [
    buildResult(2, 1),
    buildResult(2, 1),
    { venue: 'Cancha 2' },
    {},
    { homeScore: 3 },
  ]) {
    await admin.call('PATCH', matchPath, changes);
  }

  for (const member of [player, followingPlayer, follower]) {
    expect(await listResultNotifications(member)).toMatchObject([
      { title: 'Resultado corregido · Copa de Exalumnos', body: 'A 3–1 B' },
      { category: 'cup', body: 'A 2–1 B', targetRoute: `${path}?tab=matches&view=results` },
    ]);
  }
  for (const member of [admin, formerFollower])
    expect(await listResultNotifications(member)).toEqual([]);

  await admin.call('DELETE', matchPath);
  expect(await listResultNotifications(player)).toEqual([]);
});

test('the next match is the earliest future fixture of an unfinished tournament', async ({
  server,
}) => {
  server.clock.setTime('2090-01-10T00:00:00Z');
  const admin = await createAdministrator(server);
  const cup = await createTestTournament(admin, ['A', 'B']);
  const laterCup = await createTestTournament(admin, ['A', 'B']);
  await cup.addMatch('A', 'B', { startsAt: '2090-01-09T00:00:00Z' });
  await cup.addMatch('A', 'B', { startsAt: '2090-01-11T00:00:00Z', status: 'cancelled' });
  const match = await cup.addMatch('A', 'B', { startsAt: '2090-01-12T00:00:00Z' });
  const laterMatch = await laterCup.addMatch('A', 'B', { startsAt: '2090-01-13T00:00:00Z' });

  expect(await admin.call('GET', '/matches/next')).toEqual({ match });
  expect(await admin.call('GET', `/matches/next?tournamentId=${laterCup.id}`)).toEqual({
    match: laterMatch,
  });
  await admin.call('PATCH', cup.path, { status: 'finished' });
  expect(await admin.call('GET', `/matches/next?tournamentId=${cup.id}`)).toEqual({ match: null });
});
