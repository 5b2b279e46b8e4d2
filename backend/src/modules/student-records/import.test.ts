import { randomBytes } from 'node:crypto';

import { createAdministrator } from '@reencuentro/dev/testing/accounts';
import { createJpeg } from '@reencuentro/dev/testing/media';
import { createWorkbook, importRecords } from '@reencuentro/dev/testing/student-records';
import { test as baseTest } from '@reencuentro/dev/testing/vitest';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect } from 'vitest';

const test = baseTest.extend({
  async admin({ server }, provide) {
    await server.database.deleteFrom('recordImports').execute();
    await provide(await createAdministrator(server));
  },
});

async function listRecords(admin, q = '') {
  const records = await admin.listAll(`/admin/student-records?q=${encodeURIComponent(q)}`);
  return records.map(({ fullName, gradYear, studentId, email }) => [
    fullName,
    gradYear,
    studentId,
    email,
  ]);
}

test('a CSV gives the same record as UTF-8 with a BOM, Windows-1252 and UTF-16', async ({
  admin,
}) => {
  const text = 'Nombre;Promoción\r\n"Muñoz, Ana";2005\r\n';
  for (const encoding of ['utf-8', 'windows-1252', 'utf-16le', 'utf-16be']) {
    const { body } = await importRecords(admin, iconv.encode(text, encoding, { addBOM: true }));
    expect(await listRecords(admin), encoding).toEqual([['Ana Muñoz', 2005, null, null]]);
    await admin.call('DELETE', `/admin/record-imports/${body.importId}`);
  }
});

test.for([
  [
    'a title and empty rows',
    'Padrón de exalumnos, 2005\n\nAPELLIDOS;NOMBRES;Curso;AÑO DE EGRESO;Legajo\n;;;;\nMuñoz Soto;Ana;B;2005;007\n\n',
  ],
  [
    'a sep= line',
    'sep=|\nNombre(s)|Apellido paterno|Apellido materno|Generación|Matrícula\nAna|Muñoz|Soto|2002-2005|="007"',
  ],
  ['tabs and English', "First Name\tLast_Name\tClass of\tStudent ID\nAna\tMuñoz Soto\t'05\t007"],
  [
    'similar headings',
    'Nombre del apoderado,Nombre del alumno,Año de ingreso,Año,Promoción,N.º de alumno\nLuis Muñoz,Ana Muñoz Soto,1993,4,2005.0,007',
  ],
  [
    'XLSX',
    createWorkbook({
      Hoja1: [
        ['Padrón'],
        [],
        ['Nombre completo', 'Promoción', 'Matrícula'],
        ['Muñoz Soto, Ana', 2005, '007'],
      ],
    }),
  ],
])('a file with %s is read', async ([, contents], { admin }) => {
  expect((await importRecords(admin, contents)).body).toMatchObject({
    addedCount: 1,
    problems: [],
  });
  expect(await listRecords(admin)).toEqual([['Ana Muñoz Soto', 2005, '007', null]]);
});

test('every sheet is read, with the class year in its name, or reported as skipped', async ({
  admin,
}) => {
  const workbook = createWorkbook({
    Notas: [['Revisar']],
    'Promoción 1998': [['Alumno'], ['José Vega']],
    'Promo 2005': [['Alumno'], ['Ana Soto']],
  });
  expect((await importRecords(admin, workbook)).body.skippedSheetNames).toEqual(['Notas']);
  expect(await listRecords(admin)).toEqual([
    ['Ana Soto', 2005, null, null],
    ['José Vega', 1998, null, null],
  ]);
});

test('a dry run reports each problem by row and saves nothing', async ({ admin }) => {
  const rows = [
    'Nombre;Promoción;Correo',
    'Ana Soto;2005;ana@',
    ';2005;',
    '',
    'Luis Paz;52;',
    'Eva Paz;;',
    'ANA SOTO;2005;',
    '"Raúl Paz;2005;',
  ];
  const { body } = await importRecords(admin, rows.join('\n'), { dryRun: 'true' });
  expect(body).toMatchObject({ importId: null, addedCount: 1, skippedCount: 5 });
  expect(body.problems.map(({ rowNumber, code }) => `${rowNumber} ${code}`)).toEqual([
    '2 invalid_email',
    '3 missing_name',
    '5 invalid_grad_year',
    '6 missing_grad_year',
    '7 repeated_row',
    '8 unbalanced_quotes',
  ]);
  expect(await listRecords(admin)).toEqual([]);
});

test('numbers as spreadsheets save them are read, or reported where digits were lost', async ({
  admin,
}) => {
  const { body } = await importRecords(
    admin,
    'Nombre;Promoción;Legajo\nAna Soto;2.005;1234.0\nEva;２００６;1,2E+11',
  );
  expect(await listRecords(admin)).toEqual([
    ['Ana Soto', 2005, '1234', null],
    ['Eva', 2006, null, null],
  ]);
  expect(body.problems.map(({ code }) => code)).toEqual(['single_word_name', 'invalid_student_id']);
});

test('unclear columns are refused until the administrator picks them', async ({ admin }) => {
  const contents = 'Nombre;Año;Año\nAna Soto;1993;2005';
  expect((await importRecords(admin, contents, { dryRun: 'true' })).body.missingFields).toEqual([
    'gradYear',
  ]);
  expect((await importRecords(admin, contents)).body.code).toBe('record_columns_missing');
  await importRecords(admin, contents, { columns: 'fullName,,gradYear' });
  await importRecords(admin, 'Vega;José\n', { columns: 'surnames,givenNames', gradYear: '1998' });
  expect(await listRecords(admin)).toEqual([
    ['Ana Soto', 2005, null, null],
    ['José Vega', 1998, null, null],
  ]);
});

test('importing again adds no duplicates, completes records and can be undone', async ({
  admin,
}) => {
  const names = 'Nombre;Promoción\nAna Soto;2005\nJosé Vega;1998';
  await Promise.all([importRecords(admin, names), importRecords(admin, names)]);
  const initialRecords = await listRecords(admin);
  expect(initialRecords).toHaveLength(2);

  const header = 'Nombre;Promoción;Legajo;Correo\n';
  const second = await importRecords(
    admin,
    `${header}SOTO ANA;2005;01;a@example.com\nSOTO ANA;2005;02;`,
  );
  expect(second.body).toMatchObject({ addedCount: 1, updatedCount: 1 });
  const third = await importRecords(admin, `${header}Ana Soto;2005;1;b@example.com`);
  expect(third.body).toMatchObject({ addedCount: 0, updatedCount: 1 });
  expect((await importRecords(admin, names)).body).toMatchObject({
    importId: null,
    unchangedCount: 2,
  });

  await admin.call('DELETE', `/admin/record-imports/${second.body.importId}`);
  expect(await listRecords(admin, 'ana')).toEqual([['Ana Soto', 2005, null, 'b@example.com']]);
  await admin.call('DELETE', `/admin/record-imports/${third.body.importId}`);
  expect(await listRecords(admin)).toEqual(initialRecords);
  expect(await admin.listAll('/admin/record-imports')).toHaveLength(1);
});

test('a file that lists one of two namesakes finds that record by its address', async ({
  admin,
}) => {
  const header = 'Nombre;Promoción;Correo;Matrícula\n';
  await importRecords(admin, `${header}Ana Soto;2005;a@example.com\nAna Soto;2005;b@example.com`);
  for (const studentId of ['7', ''])
    await importRecords(admin, `${header}Ana Soto;2005;b@example.com;${studentId}`);

  expect((await listRecords(admin)).sort()).toEqual([
    ['Ana Soto', 2005, null, 'a@example.com'],
    ['Ana Soto', 2005, '7', 'b@example.com'],
  ]);
});

test('records are searched by name, year, student id and address, and deleted', async ({
  admin,
}) => {
  await importRecords(
    admin,
    'Nombre;Promoción;Legajo;Correo\nJosé Núñez;1998;98-0412;jn@example.com\nAna Soto;2005;;',
  );
  for (const q of ['nuñ jos', 'NUNEZ 1998', '980412', 'JN@example.com']) {
    expect(await listRecords(admin, q), q).toEqual([
      ['José Núñez', 1998, '98-0412', 'jn@example.com'],
    ]);
  }
  const [record] = await admin.listAll('/admin/student-records?q=jose');
  await admin.call('DELETE', `/admin/student-records/${record.id}`);
  expect(await listRecords(admin)).toEqual([['Ana Soto', 2005, null, null]]);
});

test('empty, foreign and oversized files are refused and save nothing', async ({ admin }) => {
  const workbook = Buffer.from(
    createWorkbook({
      Hoja1: [
        ['Nombre', 'Promoción'],
        ['Ana Soto', 2005],
      ],
    }),
  );
  const oversizedWorkbook = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(2 ** 19) }));
  // The inflated size of the first entry, in the ZIP's central directory.
  oversizedWorkbook.writeUInt32LE(2 ** 28, oversizedWorkbook.indexOf('PK\x01\x02') + 24);
  for (const [contents, expectedStatus] of [
    ['', 400],
    [await createJpeg(), 415],
    [workbook.subarray(0, 200), 415],
    [zipSync({ 'other.xml': unzipSync(workbook)['xl/workbook.xml'] }), 415],
    [oversizedWorkbook, 413],
    [`Nombre;Promoción\n${';2005\n'.repeat(200_001)}`, 413],
  ]) {
    expect((await importRecords(admin, contents)).status).toBe(expectedStatus);
  }
  expect(await listRecords(admin)).toEqual([]);
});
