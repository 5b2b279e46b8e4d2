import { createAdministrator } from '@reencuentro/dev/testing/accounts';
import { buildResult, createTestTournament } from '@reencuentro/dev/testing/tournaments';
import { test } from '@reencuentro/dev/testing/vitest';
import fc from 'fast-check';
import { expect } from 'vitest';

import { generateRoundRobin } from './round-robin';

const startsAt = '2027-03-27T13:00:00.000Z';
const teamsArbitrary = fc.uniqueArray(fc.nat(), { minLength: 2, maxLength: 64, size: 'max' });

test('a round robin pairs every two teams once, no team twice in a round, with balanced home matches', () => {
  fc.assert(
    fc.property(teamsArbitrary, (teams) => {
      const rounds = generateRoundRobin(teams, false);
      const pairKeys = rounds.flat().map((pairing) => pairing.toSorted().join());
      expect(pairKeys).toHaveLength((teams.length * (teams.length - 1)) / 2);
      expect(new Set(pairKeys).size).toBe(pairKeys.length);
      expect(rounds).toHaveLength(teams.length - 1 + (teams.length % 2));
      for (const round of rounds) expect(new Set(round.flat()).size).toBe(2 * round.length);
      for (const team of teams) {
        const homeCount = rounds.filter((round) => round.some(([home]) => home === team)).length;
        expect(Math.abs(2 * homeCount - (teams.length - 1))).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 1, numRuns: 50, examples: [[[1, 2]], [[1, 2, 3]]] },
  );
});

test('a double round robin has every ordered pair once', () => {
  fc.assert(
    fc.property(teamsArbitrary, (teams) => {
      const pairKeys = generateRoundRobin(teams, true).flat().map(String);
      expect(pairKeys).toHaveLength(teams.length * (teams.length - 1));
      expect(new Set(pairKeys).size).toBe(pairKeys.length);
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('rounds keep their wall-clock time across a daylight saving change', async ({ server }) => {
  const admin = await createAdministrator(server);
  const { path } = await createTestTournament(admin, ['A', 'B', 'C']);
  expect(await admin.call('POST', `${path}/schedule`, { startsAt, venue: 'Cancha 1' })).toEqual({
    matchCount: 3,
  });
  expect(await admin.listAll(`${path}/matches`)).toMatchObject([
    { round: 1, startsAt, venue: 'Cancha 1', status: 'scheduled' },
    { round: 2, startsAt: '2027-04-03T13:00:00.000Z' },
    { round: 3, startsAt: '2027-04-10T14:00:00.000Z' },
  ]);
});

test('a one-day schedule pairs teams within their group, one match after another', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const { path } = await createTestTournament(
    admin,
    ['A1', 'A2', 'A3', 'A4', 'A5', 'B1', 'B2'].map((name) => ({ name, groupName: name[0] })),
  );
  await admin.call('POST', `${path}/schedule`, {
    startsAt,
    isDouble: true,
    daysBetweenRounds: 0,
    minutesBetweenMatches: 20,
  });

  const matches = await admin.listAll(`${path}/matches`);
  expect(matches).toHaveLength(22);
  for (const [index, match] of matches.entries()) {
    expect(match.homeTeamName[0]).toBe(match.awayTeamName[0]);
    expect(Date.parse(match.startsAt) - Date.parse(startsAt)).toBe(index * 20 * 60_000);
  }
});

test('a schedule is replaced only on request and never after a result', async ({ server }) => {
  const admin = await createAdministrator(server);
  const { path, addMatch } = await createTestTournament(admin, ['A', 'B']);
  const final = await addMatch('A', 'B', { stage: 'final' });
  const sendSchedule = (options) =>
    admin.request('POST', `${path}/schedule`, { startsAt, ...options });
  const responses = await Promise.all([sendSchedule(), sendSchedule()]);
  expect(responses.map(({ body }) => body.code).sort()).toEqual(['schedule_exists', undefined]);

  await admin.call('POST', `${path}/teams`, { name: 'C' });
  expect((await sendSchedule({ replacesExisting: true })).body).toEqual({ matchCount: 3 });
  const matches = await admin.listAll(`${path}/matches`);
  expect(matches[0].id).toBe(final.id);

  await admin.call('PATCH', `/matches/${matches[1].id}`, buildResult(1, 0));
  expect((await sendSchedule({ replacesExisting: true })).body.code).toBe('schedule_started');
  expect(await admin.listAll(`${path}/matches`)).toHaveLength(4);
});

test.for([
  ['no teams', [], {}, 409],
  ['a group of one team', ['A', 'B', { name: 'C', groupName: 'A' }], {}, 409],
  ['simultaneous rounds', ['A', 'B'], { daysBetweenRounds: 0, minutesBetweenMatches: 0 }, 400],
  [
    'an end past the last supported year',
    ['A', 'B', 'C'],
    { startsAt: '2199-12-31T10:00:00Z' },
    400,
  ],
])('a schedule with %s is refused', async ([, teams, options, expectedStatus], { server }) => {
  const admin = await createAdministrator(server);
  const { path } = await createTestTournament(admin, teams);
  const response = await admin.request('POST', `${path}/schedule`, { startsAt, ...options });
  expect(response.status).toBe(expectedStatus);
  expect(await admin.listAll(`${path}/matches`)).toEqual([]);
});
