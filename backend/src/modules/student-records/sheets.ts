// Reads an XLSX or CSV file as rows of text. Runs in the parser process.
import { BYTES_PER_MEGABYTE } from '@reencuentro/contracts/media';
import { MAX_IMPORT_COLUMN_COUNT } from '@reencuentro/contracts/student-records';
import { analyse } from 'chardet';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';

import { ApiError } from '#http/api-error';

import { findHeader, MAX_HEADER_ROW_INDEX } from './columns';

const MAX_INFLATED_MEGABYTES = 200;
const MAX_ZIP_ENTRY_COUNT = 2000;
const ACCEPTED_ENCODING_PATTERN = /^(ASCII|UTF-.*|ISO-8859-1|windows-1252)$/;
const ENCODING_SAMPLE_LENGTH = 8 * 1024;
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const DELIMITERS = [';', ',', '\t', '|'];

export interface Sheet {
  name: string;
  rows: string[][];
  /** Rows in which a stray quote may have absorbed the lines that follow. */
  malformedRowIndexes?: Set<number | undefined>;
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date)
    return Number.isNaN(cell.getTime()) ? '' : cell.toISOString().slice(0, 10);
  const text = String(cell ?? '')
    .replace(/\p{Cf}/gu, '')
    .trim();
  // Exports write `="007"` to keep a spreadsheet from dropping the zeros.
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

function formatRows(rows: unknown[][]): string[][] {
  return rows.map((cells) => cells.slice(0, MAX_IMPORT_COLUMN_COUNT).map(formatCell));
}

/** An uncompressed copy of the workbook's XML. fflate inflates no entry beyond its declared size. */
function inflateWorkbook(bytes: Buffer): Uint8Array {
  let inflatedByteCount = 0;
  let entryCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      entryCount += 1;
      if (isXml) inflatedByteCount += Math.max(size, originalSize);
      if (
        inflatedByteCount > MAX_INFLATED_MEGABYTES * BYTES_PER_MEGABYTE ||
        entryCount > MAX_ZIP_ENTRY_COUNT
      ) {
        throw new ApiError(
          'record_file_too_large',
          `file must inflate to at most ${MAX_INFLATED_MEGABYTES} MB in ${MAX_ZIP_ENTRY_COUNT} entries`,
        );
      }
      return isXml;
    },
  });
  return zipSync(entries, { level: 0 });
}

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(inflateWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: formatRows(data) }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'unreadable_record_file',
      'file is a ZIP archive but no valid XLSX workbook',
    );
  }
}

/**
 * The bytes around the first non-ASCII one, since chardet takes seconds on a whole file. They are
 * repeated because it ranks UTF-8 first only after four multi-byte characters.
 */
function createEncodingSample(bytes: Buffer): Buffer {
  const start = Math.max(bytes.findIndex((byte) => byte > 0x7f) - ENCODING_SAMPLE_LENGTH / 2, 0);
  const minEnd = start + ENCODING_SAMPLE_LENGTH;
  // Ending at an ASCII byte cuts no character.
  const end =
    minEnd +
    Math.max(
      bytes.subarray(minEnd, minEnd + 1024).findIndex((byte) => byte <= 0x7f),
      0,
    );
  return Buffer.concat(Array(4).fill(bytes.subarray(start, end)));
}

function decodeText(bytes: Buffer): string {
  const encoding = analyse(createEncodingSample(bytes)).find(({ name }) =>
    ACCEPTED_ENCODING_PATTERN.test(name),
  );
  const text = encoding && iconv.decode(bytes, encoding.name);
  if (text === undefined || text.includes('\0')) {
    throw new ApiError(
      'unreadable_record_file',
      'file must be XLSX, or CSV in UTF-8, UTF-16 with a BOM, or Windows-1252',
    );
  }
  return text;
}

/** A title above the header misleads papaparse's guess, so the delimiter that reveals a header wins. */
function findDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const [best] = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: MAX_HEADER_ROW_INDEX });
    return { delimiter, fieldCount: findHeader(formatRows(data))?.fieldCount ?? 0 };
  }).sort((first, second) => second.fieldCount - first.fieldCount);
  if (best && best.fieldCount > 1) return best.delimiter;
  return Papa.parse(sample, { delimitersToGuess: DELIMITERS, skipEmptyLines: 'greedy' }).meta
    .delimiter;
}

function readCsv(bytes: Buffer): Sheet {
  const text = decodeText(bytes).replace(/\r+\n|\r/g, '\n');
  // Excel does not show this line, so it does not count as a row.
  const [separatorLine = '', declaredDelimiter] = /^"?sep=(.)"?.*\n/i.exec(text) ?? [];
  const body = text.slice(separatorLine.length);
  const { data, errors } = Papa.parse<string[]>(body, {
    delimiter: declaredDelimiter ?? findDelimiter(body),
    newline: '\n',
  });
  return {
    name: '',
    rows: formatRows(data),
    malformedRowIndexes: new Set(errors.map(({ row }) => row)),
  };
}

/** The sheets that hold any data. The format is told by content, never by the file's name. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const isZipArchive = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  const sheets = isZipArchive ? await readWorkbook(bytes) : [readCsv(bytes)];
  return sheets.filter(({ rows }) => rows.some((cells) => cells.some(Boolean)));
}
