import { GIVEN_NAMES, SURNAMES } from '@reencuentro/dev/seed/people';
import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { importRecords } from '@reencuentro/dev/testing/student-records';
import { receiveEmailCode } from '@reencuentro/dev/testing/test-server';
import { test } from '@reencuentro/dev/testing/vitest';
import fc from 'fast-check';
import { expect } from 'vitest';

import { findBestMatch } from './matching';

const createPerson = (fullName) => ({ fullName, gradYear: 2005, studentId: null, email: null });

async function prepareRecords(server, ...rows) {
  const admin = await createAdministrator(server);
  await importRecords(admin, ['Nombre;Promoción;Legajo;Correo', ...rows].join('\n'));
  const getMatch = async ({ email }) =>
    (await admin.listAll(`/admin/users?q=${email}`))[0].recordMatch;
  return { admin, getMatch };
}

test('a name matches without accents, second names or its order, but not with another surname', () => {
  const drawDistinct = (names, length) =>
    fc.uniqueArray(fc.constantFrom(...names), { minLength: length, maxLength: length });
  const singleGivenNames = GIVEN_NAMES.filter((name) => !name.includes(' '));
  fc.assert(
    fc.property(
      drawDistinct(singleGivenNames, 2),
      drawDistinct(SURNAMES, 3),
      fc.shuffledSubarray([1, 3]),
      fc.boolean(),
      (givenNames, surnames, optionalIndexes, isReversed) => {
        const words = [...givenNames, ...surnames.slice(0, 2)];
        const records = [createPerson(words.join(' '))];
        const typedWords = [0, 2, ...optionalIndexes].map((index) =>
          words[index].normalize('NFD').replace(/\p{M}/gu, ''),
        );
        if (isReversed) typedWords.reverse();
        expect(findBestMatch(createPerson(typedWords.join(' ')), records).isConclusive).toBe(true);
        expect(findBestMatch(createPerson(`${words[0]} ${surnames[2]}`), records)).toBeUndefined();
        expect(findBestMatch(createPerson(givenNames.join(' ')), records)).toBeUndefined();
      },
    ),
    { seed: 1950, numRuns: 300 },
  );
});

test.for([
  [
    'María de los Ángeles González Ríos;2005;;',
    { fullName: 'maria gonzales' },
    'strong',
    ['partialName', 'gradYear'],
  ],
  [
    'Tomás Jara;2005;;',
    { fullName: 'Jara Peña, Tomás Andrés' },
    'strong',
    ['partialName', 'gradYear'],
  ],
  [
    'Inés Tapia;2005;0098-412;',
    { fullName: 'Inés M. Tapia', studentId: '98412' },
    'strong',
    ['fullName', 'gradYear', 'studentId'],
  ],
  ['Raúl Silva;1995;;', { fullName: 'Raúl Silva' }, 'possible', ['fullName']],
  [
    'Paula Reyes;2005;31;',
    { fullName: 'Paula Reyes', studentId: '77' },
    'possible',
    ['fullName', 'gradYear'],
  ],
  [
    'Marta Cortés;2005;555;',
    { fullName: 'Diego Lara', studentId: '555' },
    'possible',
    ['gradYear', 'studentId'],
  ],
])('the record %s matches %o as %s', async ([row, fields, strength, reasons], { server }) => {
  const applicant = await createApplicant(server, fields);
  const { admin, getMatch } = await prepareRecords(server, row);
  expect(await getMatch(applicant)).toMatchObject({ strength, reasons });
  for (const match of ['strong', 'possible', 'none']) {
    const users = await admin.listAll(`/admin/users?status=pending&match=${match}`);
    expect(users.some(({ id }) => id === applicant.id)).toBe(match === strength);
  }
});

test('an address counts only once it is confirmed', async ({ server }) => {
  const applicant = await createApplicant(server, { fullName: 'Coni Smith' });
  const { getMatch } = await prepareRecords(server, `Constanza Vergara;2005;;${applicant.email}`);
  expect(await getMatch(applicant)).toBeNull();
  await applicant.call('POST', '/me/email/confirm-request');
  await applicant.call('POST', '/me/email/confirm', {
    code: await receiveEmailCode(server, applicant.email),
  });
  expect((await getMatch(applicant)).reasons).toContain('email');
});

test('a record that another applicant or a member holds is flagged', async ({ server }) => {
  const earlyMember = await createApprovedMember(server, { fullName: 'Rocío Araya' });
  const { admin, getMatch } = await prepareRecords(
    server,
    'Héctor Flores Paz;2005;;',
    'Rocío Elena Araya Soto;2005;;',
  );
  const first = await createApplicant(server, { fullName: 'Flores Héctor' });
  const second = await createApplicant(server, { fullName: 'Héctor Flores Paz' });
  expect(await getMatch(second)).toMatchObject({ strength: 'possible', isContested: true });
  await admin.call('POST', `/admin/users/${first.id}/approve`);
  expect(await getMatch(second)).toMatchObject({
    strength: 'possible',
    claimedBy: { id: first.id },
  });
  await server.database.deleteFrom('users').where('id', '=', first.id).execute();
  expect(await getMatch(second)).toMatchObject({ strength: 'strong', claimedBy: null });

  const third = await createApplicant(server, { fullName: 'Rocío Araya Soto' });
  expect((await getMatch(third)).claimedBy.id).toBe(earlyMember.id);
});

test('a match follows edits of the application and of the records', async ({ server }) => {
  const applicant = await createApplicant(server, { fullName: 'Felipe Castro' });
  const { admin, getMatch } = await prepareRecords(
    server,
    'Felipe Castro Díaz;2005;;',
    'Felipe Castro Rojas;2005;;',
  );
  const match = await getMatch(applicant);
  expect(match).toMatchObject({ strength: 'possible', isAmbiguous: true });
  await admin.call('DELETE', `/admin/student-records/${match.record.id}`);
  expect((await getMatch(applicant)).strength).toBe('strong');
  await applicant.call('PATCH', '/me', { fullName: 'Felipe Undurraga' });
  expect(await getMatch(applicant)).toBeNull();
});
