// The normalized forms by which records are compared and searched.
import type { RecordValues } from '@reencuentro/contracts/student-records';
import { limitLength, normalizeSearchText } from '@reencuentro/contracts/text';

const NAME_PARTICLES = new Set('de del la las los el y e da das do dos van von'.split(' '));
const HOMOPHONE_LETTERS: Record<string, string> = { z: 's', v: 'b', y: 'i' };
// Normalization can expand text, and PostgreSQL limits the size of lexemes and index entries.
const MAX_KEY_LENGTH = 120;

export function normalizeKey(text: string): string {
  return limitLength(normalizeSearchText(text), MAX_KEY_LENGTH);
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
  return studentId?.toLowerCase().replace(/^[^1-9a-z]+|[^\da-z]/g, '') || null;
}

/**
 * Returns a function that gives a record the form in which it is sent to PostgreSQL. It normalizes each
 * distinct word once, which is most of the cost of a large file.
 */
export function createRecordRowBuilder() {
  const formsByWord = new Map<string, { key: string; lexemes: string }>();

  function getWordForms(word: string) {
    let forms = formsByWord.get(word);
    if (!forms) {
      forms = { key: normalizeKey(word), lexemes: listNameWords(word).join(' ') };
      formsByWord.set(word, forms);
    }
    return forms;
  }

  return ({ fullName, gradYear, studentId, email }: RecordValues) => {
    let normalizedName = '';
    let searchDocument = String(gradYear);
    for (const word of fullName.split(' ')) {
      const { key, lexemes } = getWordForms(word);
      if (key) normalizedName += ` ${key}`;
      searchDocument += ` ${lexemes}`;
    }
    const sortName = limitLength(normalizedName.trimStart(), MAX_KEY_LENGTH);
    const nameKey = sortName.split(' ').sort().join(' ');
    const studentIdKey = buildStudentIdKey(studentId);
    return {
      fullName,
      gradYear,
      studentId,
      email,
      sortName,
      nameKey,
      studentIdKey,
      searchDocument,
    };
  };
}
