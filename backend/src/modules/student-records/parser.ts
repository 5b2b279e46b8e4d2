// Runs in the parser process. Records go to batch files, so that the server never holds them all.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  type ColumnChoice,
  type ImportReport,
  MAX_IMPORT_ROW_COUNT,
  MAX_LISTED_PROBLEM_COUNT,
} from '@reencuentro/contracts/student-records';

import { ApiError } from '#http/api-error';

import { createRecordRowBuilder } from './record-keys';
import { readRecord, type RowCells } from './row-values';
import { readSheets } from './sheets';
import { createExcerpt, selectTables, type Table } from './tables';

const BATCH_SIZE = 5000;
const SAMPLE_RECORD_COUNT = 5;

export interface ParseTask extends ColumnChoice {
  filePath: string;
  workingDirectory: string;
  maxGradYear: number;
}

export interface ParsedFile extends Omit<
  ImportReport,
  'importId' | 'addedCount' | 'updatedCount' | 'unchangedCount'
> {
  /** Each file is a JSON array of rows from `createRecordRowBuilder`. */
  batchPaths: string[];
}

function* readTableRows(table: Table, maxGradYear: number) {
  const { rows, headings, fields, firstRowIndex, defaultGradYear, malformedRowIndexes } = table;
  const columns = fields.flatMap((field, index) => (field ? { field, index } : []));
  for (const [rowIndex, cells] of rows.entries()) {
    const isBlankOrRepeatedHeader = cells.every((cell, index) => !cell || cell === headings[index]);
    if (rowIndex < firstRowIndex || isBlankOrRepeatedHeader) continue;
    const rowCells: RowCells = { gradYear: defaultGradYear };
    for (const { index, field } of columns) rowCells[field] = cells[index];
    const result: ReturnType<typeof readRecord> = malformedRowIndexes?.has(rowIndex)
      ? { problems: [{ code: 'unbalanced_quotes', value: cells.join(' ') }] }
      : readRecord(rowCells, maxGradYear);
    yield { record: result.record, problems: result.problems, rowNumber: rowIndex + 1 };
  }
}

export async function parseFile(task: ParseTask): Promise<ParsedFile> {
  const sheets = await readSheets(await readFile(task.filePath));
  const { tables, ...layout } = selectTables(sheets, task);
  const file: ParsedFile = {
    ...layout,
    skippedCount: 0,
    problemCount: 0,
    problems: [],
    sampleRecords: [],
    batchPaths: [],
  };
  const buildRecordRow = createRecordRowBuilder();
  const identities = new Set<string>();
  const batch: unknown[] = [];

  async function writeBatch() {
    const batchPath = join(task.workingDirectory, `batch-${file.batchPaths.length}.json`);
    await writeFile(batchPath, JSON.stringify(batch.splice(0)));
    file.batchPaths.push(batchPath);
  }

  for (const table of tables) {
    const sheetName = sheets.length > 1 ? createExcerpt(table.name) : null;
    for (const { record, problems, rowNumber } of readTableRows(table, task.maxGradYear)) {
      if (identities.size + file.skippedCount === MAX_IMPORT_ROW_COUNT) {
        throw new ApiError(
          'record_file_too_large',
          `file must have at most ${MAX_IMPORT_ROW_COUNT} rows`,
        );
      }
      const row = record && buildRecordRow(record);
      const identity = row
        ? [row.nameKey, row.gradYear, row.studentIdKey ?? row.email ?? row.sortName].join()
        : '';
      if (row && !identities.has(identity)) {
        identities.add(identity);
        if (file.sampleRecords.length < SAMPLE_RECORD_COUNT) file.sampleRecords.push(record);
        if (batch.push(row) === BATCH_SIZE) await writeBatch();
      } else {
        if (row) problems.splice(0, Infinity, { code: 'repeated_row', value: row.fullName });
        file.skippedCount += 1;
      }
      file.problemCount += problems.length;
      for (const { code, value } of problems.slice(
        0,
        MAX_LISTED_PROBLEM_COUNT - file.problems.length,
      )) {
        file.problems.push({ sheetName, rowNumber, code, value: createExcerpt(value) });
      }
    }
  }
  if (batch.length > 0) await writeBatch();
  return file;
}
