// Turns the cells of one row into a record.
import type { RecordField, RecordValues, RowProblem } from '@reencuentro/contracts/student-records';
import {
  emailSchema,
  fullNameSchema,
  MIN_GRAD_YEAR,
  studentIdSchema,
} from '@reencuentro/contracts/users';

export type RowCells = Partial<Record<RecordField, string>>;
type CellProblem = Pick<RowProblem, 'code' | 'value'>;

const PLACEHOLDER_PATTERN =
  /^([-–—.?_]+|#?n\/[ad]|na|s\/[ndi]|null|none|nan|no tiene|sin (datos?|correo))$/i;
// A spreadsheet that shows a long number this way saves it without its last digits.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
// Any other character marks a formula error, a shifted column or a file in another encoding.
const NAME_PATTERN = /^[\p{L}\p{M}\p{Nd} .,'’‘´`"“”()/*°·&_\-‐‑]+$/u;
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|hijo)\.?$/i;

/** `Muñoz, Ana` gives `Ana Muñoz`; the comma of `Ana Muñoz, Jr.` inverts nothing. */
function placeGivenNamesFirst(name: string): string {
  const [surnames, ...laterParts] = name.split(',').map((part) => part.trim());
  const suffixes = laterParts.filter((part) => NAME_SUFFIX_PATTERN.test(part));
  const givenNames = laterParts.filter((part) => !NAME_SUFFIX_PATTERN.test(part));
  return [...givenNames, surnames, ...suffixes].join(' ');
}

/**
 * Reads `2005`, `2.005`, `Promoción 2005`, `'05`, a date, and the last year of `2002-2005` or
 * `2004/05`. A bare `52` may be the ordinal of a class, so it is no year.
 */
function parseGradYear(text: string): number | undefined {
  const abbreviation = /(?:^|\s)['’](\d\d)$/.exec(text)?.[1];
  if (abbreviation) return MIN_GRAD_YEAR + ((Number(abbreviation) + 2000 - MIN_GRAD_YEAR) % 100);
  const [, startYear, endDigits] = /^(\d{4}) ?[-–/] ?(\d\d)$/.exec(text)?.map(Number) ?? [];
  if (startYear) return (startYear + 1) % 100 === endDigits ? startYear + 1 : undefined;
  const years = text
    .replace(/^([12])[.,\s'’](\d{3})(?=([.,]0+)?$)/, '$1$2')
    .match(/(?<!\d)(19|20)\d\d(?!\d)/g);
  const isRange = /\d{4}\s*([-–/]|a)\s*\d{4}/.test(text);
  return years?.length === 1 || (years?.length === 2 && isRange)
    ? Math.max(...years.map(Number))
    : undefined;
}

function readCell(text = ''): string {
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

function readName({
  fullName,
  givenNames,
  secondGivenName,
  surnames,
  secondSurname,
}: RowCells): string {
  const name = readCell(fullName);
  if (name) return name.includes(',') ? placeGivenNamesFirst(name) : name;
  // `Na` and `Nan` are names too.
  return [givenNames, secondGivenName, surnames, secondSurname]
    .map((part = '') => (/^Nan?$/.test(part) ? part : readCell(part)))
    .join(' ')
    .trim();
}

function rejectRow(code: CellProblem['code'], value: string) {
  return { problems: [{ code, value }] };
}

export function readRecord(
  cells: RowCells,
  maxGradYear: number,
): { record?: RecordValues; problems: CellProblem[] } {
  const nameText = readName(cells);
  if (!nameText) return rejectRow('missing_name', '');
  const fullName = fullNameSchema.safeParse(nameText).data;
  if (!fullName || !/\p{L}/u.test(fullName) || !NAME_PATTERN.test(fullName))
    return rejectRow('invalid_name', nameText);

  const yearText = readCell(cells.gradYear);
  if (!yearText) return rejectRow('missing_grad_year', fullName);
  const gradYear = /^\d{4}$/.test(yearText)
    ? Number(yearText)
    : parseGradYear(yearText.normalize('NFKC'));
  if (!gradYear || gradYear < MIN_GRAD_YEAR || gradYear > maxGradYear)
    return rejectRow('invalid_grad_year', yearText);

  const problems: CellProblem[] = [];
  // Often the sign of a column of surnames that was not recognized.
  if (!fullName.includes(' ')) problems.push({ code: 'single_word_name', value: fullName });
  // Drops a spreadsheet's text marker, and the decimal of a whole number saved as `1234.0`.
  const idText = readCell(cells.studentId).replace(/^'|(?<=^\d+)[.,]0$/g, '');
  const studentId = SCIENTIFIC_NOTATION_PATTERN.test(idText)
    ? null
    : (studentIdSchema.safeParse(idText).data ?? null);
  if (idText && !studentId) problems.push({ code: 'invalid_student_id', value: idText });
  const emailText = readCell(cells.email);
  const email =
    (emailText && emailSchema.safeParse(emailText.replace(/^mailto:/i, '')).data) || null;
  if (emailText && !email) problems.push({ code: 'invalid_email', value: emailText });
  return { record: { fullName, gradYear, studentId, email }, problems };
}
