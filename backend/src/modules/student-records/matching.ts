// The rules that choose the student record for an application.
import type { MatchReason, RecordValues } from '@reencuentro/contracts/student-records';

import { buildStudentIdKey, listNameWords, normalizeKey } from './record-keys';

// A student id alone, which may be mistyped, ranks below a name with its class year.
const REASON_SCORES: Record<MatchReason, number> = {
  email: 20,
  studentId: 4,
  fullName: 6,
  partialName: 5,
  gradYear: 3,
};

/** `email` is null unless it is confirmed. */
type Application = RecordValues;

function containsWords(words: string[], subset: string[]): boolean {
  const countWord = (list: string[], word: string) => list.filter((item) => item === word).length;
  return subset.every((word) => countWord(subset, word) <= countWord(words, word));
}

/** Either name may omit a second given name or surname, but not all given names or all surnames. */
function compareNames(firstWords: string[], secondWords: string[]): MatchReason | undefined {
  const [shorter, longer] =
    firstWords.length < secondWords.length ? [firstWords, secondWords] : [secondWords, firstWords];
  if (shorter.length < 2 || !containsWords(longer, shorter)) return undefined;
  if (shorter.length === longer.length) return 'fullName';
  const nameParts = [longer.slice(0, -2), longer.slice(-2)];
  const spansBothParts = nameParts.every((part) => part.some((word) => shorter.includes(word)));
  return spansBothParts || shorter.length > 2 ? 'partialName' : undefined;
}

export function findBestMatch<Candidate extends RecordValues>(
  application: Application,
  records: Candidate[],
) {
  const words = listNameWords(application.fullName);
  const studentIdKey = buildStudentIdKey(application.studentId);

  const [best, runnerUp] = records
    .flatMap((record) => {
      const recordIdKey = buildStudentIdKey(record.studentId);
      const nameReason = compareNames(words, listNameWords(record.fullName));
      const hasSameEmail = application.email !== null && application.email === record.email;
      const hasSameId = studentIdKey !== null && studentIdKey === recordIdKey;
      const hasOtherId = studentIdKey !== null && recordIdKey !== null && !hasSameId;
      const hasSameYear = application.gradYear === record.gradYear;
      if (!nameReason && !hasSameEmail && !hasSameId) return [];
      const reasons = (
        [
          nameReason,
          hasSameYear && 'gradYear',
          hasSameId && 'studentId',
          hasSameEmail && 'email',
        ] as const
      ).filter((reason) => typeof reason === 'string');
      // Less than one point, so that the nearer class year only breaks a tie.
      const yearPenalty = Math.min(Math.abs(application.gradYear - record.gradYear), 99) / 100;
      return {
        record,
        reasons,
        score: reasons.reduce((sum, reason) => sum + REASON_SCORES[reason], 0) - yearPenalty,
        isConsistent: nameReason !== undefined && hasSameYear && (hasSameEmail || !hasOtherId),
      };
    })
    .sort((first, second) => second.score - first.score);
  if (!best) return undefined;
  const isAmbiguous = best.score === runnerUp?.score;
  return {
    record: best.record,
    reasons: best.reasons,
    isAmbiguous,
    isConclusive: best.isConsistent && !isAmbiguous,
  };
}

/** The usual ways to write `fullName` when registering, normalized. */
export function listNameVariants(fullName: string): string[] {
  const words = normalizeKey(fullName).split(' ');
  const [firstWord, , ...laterWords] = words;
  const forms = words.length > 3 ? [words, [firstWord, ...laterWords]] : [words];
  return forms
    .flatMap((form) => (form.length > 2 ? [form, form.slice(0, -1)] : [form]))
    .map((form) => form.join(' '));
}
