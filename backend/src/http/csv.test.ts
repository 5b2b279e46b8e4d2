import { buffer } from 'node:stream/consumers';

import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';

import { streamCsv } from './csv';

const columns = { Nombre: ([name]) => name, Año: ([, year]) => year };

async function writeCsv(rows) {
  return (await buffer(streamCsv({ header: vi.fn() }, 'lista.csv', columns, rows))).toString();
}

test('streamCsv writes a BOM, semicolons and CRLF, and quotes where needed', async () => {
  const rows = [
    ['Muñoz; "Ñaña"', 2005],
    ['=1+1', null],
  ];
  expect(await writeCsv(rows)).toBe(`\ufeffNombre;Año\r\n"Muñoz; ""Ñaña""";2005\r\n'=1+1;\r\n`);
});

test('streamCsv keeps every row of an asynchronous source across chunks', async () => {
  const rows = Array.from({ length: 1201 }, (_value, index) => [`Socio ${index}`, String(index)]);
  async function* generateRows() {
    yield* rows;
  }
  const { data } = Papa.parse(await writeCsv(generateRows()), { skipEmptyLines: true });
  expect(data.slice(1)).toEqual(rows);
});

test('no cell starts a formula, whichever separator the spreadsheet uses', async () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@＝ ,;"\t\r\nañ1') });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(cellArbitrary, cellArbitrary)), async (rows) => {
      const csv = await writeCsv(rows);
      for (const fragment of csv.split(/[,;\t\r\n]/))
        expect(fragment).not.toMatch(/^[\s"]*[=+\-@＝]/);
      const { data } = Papa.parse(csv.replaceAll("'", ''), { delimiter: ';', newline: '\r\n' });
      expect(data.slice(1, -1)).toEqual(rows);
    }),
    { seed: 1950 },
  );
});
