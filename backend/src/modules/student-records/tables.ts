// Decides which sheets of a file are read, and how.
import type { ColumnChoice, ImportReport } from '@reencuentro/contracts/student-records';
import { truncateText } from '@reencuentro/contracts/text';

import { ApiError } from '#http/api-error';

import { type ColumnFields, findHeader, listMissingFields } from './columns';
import type { Sheet } from './sheets';

const MAX_EXCERPT_LENGTH = 80;
const SAMPLE_ROW_COUNT = 100;

export interface Table extends Sheet {
  /** Empty when no header was recognized. */
  headings: string[];
  firstRowIndex: number;
  fields: ColumnFields;
  /** Applies when no column holds the class year. */
  defaultGradYear: string | undefined;
}

export function createExcerpt(text = ''): string {
  return truncateText(text.slice(0, MAX_EXCERPT_LENGTH * 4), MAX_EXCERPT_LENGTH);
}

function detectTable(sheet: Sheet, gradYear: number | undefined): Table {
  const header = findHeader(sheet.rows);
  // A year in any other sheet name, such as `Padrón 2024`, may be the date of the file.
  const sheetYear = /^(?:promo\S*|generaci[oó]n|class of)?\s*((?:19|20)\d\d)$/i.exec(
    sheet.name,
  )?.[1];
  return {
    ...sheet,
    headings: (header && sheet.rows[header.rowIndex]) ?? [],
    firstRowIndex: header ? header.rowIndex + 1 : 0,
    fields: header?.fields ?? [],
    defaultGradYear: gradYear?.toString() ?? sheetYear,
  };
}

function listTableMissingFields({ fields, defaultGradYear }: Table) {
  return listMissingFields(fields, defaultGradYear !== undefined);
}

function isComplete(table: Table): boolean {
  return listTableMissingFields(table).length === 0;
}

function describeColumns({
  rows,
  headings,
  fields,
  firstRowIndex,
}: Table): ImportReport['columns'] {
  const sampleRows = rows.slice(firstRowIndex, firstRowIndex + SAMPLE_ROW_COUNT);
  const length = Math.max(...[headings, ...sampleRows].map((cells) => cells.length));
  return Array.from({ length }, (_value, index) => ({
    heading: createExcerpt(headings[index]),
    sample: createExcerpt(sampleRows.find((cells) => cells[index])?.[index]),
    field: fields[index] ?? null,
  }));
}

/** The report describes the first usable sheet; `columns` applies to every sheet with its headings. */
export function selectTables(sheets: Sheet[], { columns, gradYear }: ColumnChoice) {
  const tables = sheets.map((sheet) => detectTable(sheet, gradYear));
  const mainTable =
    tables.find(isComplete) ?? tables.find(({ headings }) => headings.length > 0) ?? tables[0];
  if (!mainTable) throw new ApiError('empty_record_file', 'file has no rows');
  for (const table of tables) {
    if (columns && table.headings.join() === mainTable.headings.join()) table.fields = columns;
  }
  const missingFields = listTableMissingFields(mainTable);
  const skippedTables = tables.filter((table) => table !== mainTable && !isComplete(table));
  return {
    tables: missingFields.length > 0 ? [] : tables.filter(isComplete),
    columns: describeColumns(mainTable),
    missingFields,
    skippedSheetNames: skippedTables.map(({ name }) => createExcerpt(name)),
  };
}
