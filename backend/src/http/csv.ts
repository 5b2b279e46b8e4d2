// The one CSV writer. Excel in Spanish splits on semicolons, and reads UTF-8 only after a BOM.
import { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

type CsvCell = string | number | null | undefined;

/** Each column's heading, with the function that reads its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

const LINE_ENDING = '\r\n';
const ROWS_PER_CHUNK = 500;

// A spreadsheet that is set to another separator ignores the quotes and starts a cell after each
// comma, tab or line break, so a formula character is escaped there too.
const FORMULA_START_PATTERN = /(?<=^|[,;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

function escapeFormulas(cell: CsvCell): CsvCell {
  return typeof cell === 'string' ? cell.replace(FORMULA_START_PATTERN, "'") : cell;
}

function formatRecords(records: CsvCell[][]): string {
  const escapedRecords = records.map((cells) => cells.map(escapeFormulas));
  return Papa.unparse(escapedRecords, { delimiter: ';', newline: LINE_ENDING }) + LINE_ENDING;
}

async function* generateCsvChunks<Row>(
  columns: CsvColumns<Row>,
  rows: Iterable<Row> | AsyncIterable<Row>,
): AsyncGenerator<string> {
  yield Papa.BYTE_ORDER_MARK + formatRecords([Object.keys(columns)]);
  const cellReaders = Object.values(columns);
  const records: CsvCell[][] = [];
  for await (const row of rows) {
    records.push(cellReaders.map((readCell) => readCell(row)));
    if (records.length === ROWS_PER_CHUNK) yield formatRecords(records.splice(0));
  }
  if (records.length > 0) yield formatRecords(records);
}

/** The response body of a `text/csv` endpoint. An asynchronous `rows` is read as the client downloads. */
export function streamCsv<Row>(
  reply: FastifyReply,
  fileName: string,
  columns: CsvColumns<Row>,
  rows: Iterable<Row> | AsyncIterable<Row>,
): Readable {
  reply.header('content-disposition', `attachment; filename="${encodeURIComponent(fileName)}"`);
  return Readable.from(generateCsvChunks(columns, rows), { objectMode: false });
}
