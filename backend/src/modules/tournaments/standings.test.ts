import { createAdministrator } from '@reencuentro/dev/testing/accounts';
import { buildResult, createTestTournament } from '@reencuentro/dev/testing/tournaments';
import { test } from '@reencuentro/dev/testing/vitest';
import fc from 'fast-check';
import { expect } from 'vitest';

import { computeStandings } from './standings';

const TEAM_NAMES = ['Águilas', 'búhos', 'Nogales', 'Ñandúes', 'Osos'];
const teams = TEAM_NAMES.map((name) => ({ id: name, name, groupName: null }));
const resultsArbitrary = fc.array(
  fc
    .tuple(fc.shuffledSubarray(TEAM_NAMES, { minLength: 2, maxLength: 2 }), fc.nat(4), fc.nat(4))
    .map(([[homeTeamId, awayTeamId], homeScore, awayScore]) => ({
      homeTeamId,
      awayTeamId,
      homeScore,
      awayScore,
    })),
  { maxLength: 30 },
);

function createPermutationArbitrary(items) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

test('standings do not depend on the order of matches or teams', () => {
  const inputs = resultsArbitrary.chain((results) =>
    fc.tuple(
      fc.constant(results),
      createPermutationArbitrary(results),
      createPermutationArbitrary(teams),
    ),
  );
  fc.assert(
    fc.property(inputs, ([results, shuffledResults, shuffledTeams]) => {
      expect(computeStandings(shuffledTeams, shuffledResults)).toEqual(
        computeStandings(teams, results),
      );
    }),
    { seed: 1 },
  );
});

test('the totals of the standings balance', () => {
  fc.assert(
    fc.property(resultsArbitrary, (results) => {
      const standings = computeStandings(teams, results);
      const sumColumn = (column) => standings.reduce((total, row) => total + row[column], 0);
      const drawCount = results.filter(
        ({ homeScore, awayScore }) => homeScore === awayScore,
      ).length;
      expect(sumColumn('played')).toBe(2 * results.length);
      expect(sumColumn('drawn')).toBe(2 * drawCount);
      expect(sumColumn('won')).toBe(sumColumn('lost'));
      expect(sumColumn('goalsFor')).toBe(sumColumn('goalsAgainst'));
      expect(sumColumn('points')).toBe(3 * results.length - drawCount);
      for (const row of standings) expect(row.won + row.drawn + row.lost).toBe(row.played);
    }),
    { seed: 2 },
  );
});

test('rows are ordered by points, goal difference, goals for and name', () => {
  const getSortKey = (row) => [
    row.points,
    row.goalsFor - row.goalsAgainst,
    row.goalsFor,
    -TEAM_NAMES.indexOf(row.teamName),
  ];
  fc.assert(
    fc.property(resultsArbitrary, (results) => {
      const keys = computeStandings(teams, results).map(getSortKey);
      for (let index = 1; index < keys.length; index += 1) {
        const differences = keys[index - 1].map((value, column) => value - keys[index][column]);
        expect(differences.find(Boolean)).toBeGreaterThan(0);
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('tied teams follow the Spanish alphabet, and only played league matches count', async ({
  server,
}) => {
  const admin = await createAdministrator(server);
  const { path, addMatch } = await createTestTournament(admin, [
    'Osos',
    'Ñandúes',
    'Águilas',
    'Nogales',
  ]);
  await addMatch('Osos', 'Águilas', { status: 'cancelled', homeScore: 3, awayScore: 0 });
  await addMatch('Osos', 'Nogales', { homeScore: 1, awayScore: 0 });
  await addMatch('Osos', 'Ñandúes', { ...buildResult(2, 0), stage: 'final' });

  const expectedNames = ['Águilas', 'Nogales', 'Ñandúes', 'Osos'];
  expect((await admin.call('GET', `${path}/standings`)).items).toMatchObject(
    expectedNames.map((teamName) => ({ teamName, played: 0, goalsFor: 0, points: 0 })),
  );
  expect((await admin.listAll(`${path}/teams`)).map(({ name }) => name)).toEqual(expectedNames);
});
