import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isOneEditApart } from './typos';

const LETTERS = ['a', 'b', 'c'];

function listEdits(word) {
  return Array.from({ length: word.length + 1 }, (_value, index) => {
    const [prefix, suffix] = [word.slice(0, index), word.slice(index)];
    return [
      prefix + suffix.slice(1),
      prefix + suffix.charAt(1) + suffix.charAt(0) + suffix.slice(2),
      ...LETTERS.flatMap((letter) => [prefix + letter + suffix, prefix + letter + suffix.slice(1)]),
    ];
  }).flat();
}

test('isOneEditApart agrees with enumerating every edit', () => {
  const word = fc.string({ unit: fc.constantFrom(...LETTERS), maxLength: 4 });
  const property = fc.property(word, word, (left, right) => {
    expect(isOneEditApart(left, right)).toBe(left !== right && listEdits(left).includes(right));
  });
  fc.assert(property, { seed: 4, numRuns: 2000 });
});
