// The normalized forms by which records are compared and searched.
import type { RecordValues } from '@reencuentro/contracts/student-records';
import { normalizeSearchText } from '@reencuentro/contracts/text';

const NAME_PARTICLES = new Set('de del la las los el y e da das do dos van von'.split(' '));
const HOMOPHONE_LETTERS: Record<string, string> = { z: 's', v: 'b', y: 'i' };
// Normalization can expand text, and PostgreSQL limits the size of lexemes and index entries.
const KEY_PREFIX_PATTERN = /^.{0,120}/u;

export function normalizeKey(text: string): string {
  return KEY_PREFIX_PATTERN.exec(normalizeSearchText(text))?.[0].trimEnd() ?? '';
}

/** Normalized words in which `González` equals `Gonzales` and `Córdova` equals `Córdoba`. */
export function listFoldedWords(text: string): string[] {
  return normalizeKey(text)
    .split(' ')
    .filter((word) => word && !NAME_PARTICLES.has(word))
    .map((word) => word.replace(/[zvy]/g, (letter) => HOMOPHONE_LETTERS[letter] ?? letter));
}

/** The words that identify a person: neither particles nor initials. */
export function listNameWords(fullName: string): string[] {
  return listFoldedWords(fullName).filter((word) => !/^[a-z]$/.test(word));
}

/** People and spreadsheets drop separators and leading zeros: `0098-0412` equals `980412`. */
export function buildStudentIdKey(studentId: string | null): string | null {
  return (
    normalizeKey(studentId ?? '')
      .replaceAll(' ', '')
      .replace(/^0+/, '') || null
  );
}

/** A record as it is sent to PostgreSQL. `searchDocument` holds its name words and its class year. */
export function buildRecordRow(record: RecordValues) {
  const sortName = normalizeKey(record.fullName);
  return {
    ...record,
    sortName,
    nameKey: sortName.split(' ').sort().join(' '),
    studentIdKey: buildStudentIdKey(record.studentId),
    searchDocument: [...listNameWords(record.fullName), record.gradYear].join(' '),
  };
}
