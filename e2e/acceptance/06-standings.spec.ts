import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { buildResult, createTestTournament } from '@reencuentro/dev/testing/tournaments';

import { getButton, getTab } from '../support/actions';
import { test } from '../support/fixtures';
import { expectStandings } from '../support/tournaments';

// B and C have 1 point each. The next criterion is goal difference, which is 0 for C and -1 for B,
// so the standings formula ranks C above B even though B has scored more goals.
test('check 6: A 2–1 B and B 0–0 C give A 3, C 1 and B 1', async ({ server, openApp }) => {
  const { addMatch } = await createTestTournament(await createAdministrator(server), [
    'A',
    'B',
    'C',
  ]);
  await addMatch('A', 'B', buildResult(2, 1));
  await addMatch('B', 'C', buildResult(0, 0));

  const page = await openApp(await createApprovedMember(server));
  await getTab(page, 'Copa').click();
  await getButton(page, /^Copa de Exalumnos/).click();
  await expectStandings(page, 'Posiciones', [
    '1 A 1 1 0 0 2 1 3',
    '2 C 1 0 1 0 0 0 1',
    '3 B 2 0 1 1 1 2 1',
  ]);
});
