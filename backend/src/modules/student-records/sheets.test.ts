import { GIVEN_NAMES, SURNAMES } from '@reencuentro/dev/seed/people';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { readSheets } from './sheets';

test('a short CSV keeps its text in every accepted encoding and delimiter', async () => {
  const header = fc.constantFrom(
    ['Nombre', 'Promoción'],
    ['name', 'year'],
    ['Nombre completo del estudiante', 'Año de egreso'],
  );
  const row = fc
    .tuple(
      fc.constantFrom(...SURNAMES, 'D’Alessandro'),
      fc.constantFrom(...GIVEN_NAMES),
      fc.boolean(),
    )
    .map(([surname, givenName, isUpperCase]) => [
      `${isUpperCase ? surname.toUpperCase() : surname}, ${givenName}`,
      '2005',
    ]);
  await fc.assert(
    fc.asyncProperty(
      header,
      fc.array(row, { minLength: 1, maxLength: 4 }),
      fc.constantFrom('utf-8', 'windows-1252', 'utf-16'),
      fc.constantFrom(';', ',', '\t'),
      async (headings, rows, encoding, delimiter) => {
        const [sheet] = await readSheets(
          iconv.encode(Papa.unparse([headings, ...rows], { delimiter }), encoding),
        );
        expect(sheet.rows).toEqual([headings, ...rows]);
      },
    ),
    { seed: 1950, numRuns: 2000 },
  );
});

test.for(['utf-8', 'windows-1252'])(
  'the only accent of a long %s file is read',
  async (encoding) => {
    const [{ rows }] = await readSheets(
      iconv.encode(
        `Nombre;Egreso\n${'Ana de la Fuente;2005\n'.repeat(9000)}Ana Muñoz;2005`,
        encoding,
      ),
    );
    expect(rows.at(-1)).toEqual(['Ana Muñoz', '2005']);
  },
);
