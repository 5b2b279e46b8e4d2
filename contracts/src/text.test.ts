import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  countCodePoints,
  createOptionalLineSchema,
  createParagraphSchema,
  normalizeSearchText,
  truncateText,
} from './text';

const propertyOptions = { seed: 1950 };

test('the schema accepts a text exactly when the counter is within the limit', () => {
  const schema = createParagraphSchema(10);
  const texts = fc.string({
    unit: fc.constantFrom('a', 'ñ', '🎓', '\u0301'),
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(texts, (text) => {
      expect(schema.safeParse(text).success).toBe(countCodePoints(text) <= 10);
    }),
    propertyOptions,
  );
});

test('truncateText respects maxLength and never splits a surrogate pair', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.integer({ min: 1, max: 8 }),
      (text, maxLength) => {
        const truncated = truncateText(text, maxLength);
        expect(countCodePoints(truncated)).toBeLessThanOrEqual(maxLength);
        expect(truncated.isWellFormed()).toBe(true);
      },
    ),
    propertyOptions,
  );
});

test('normalizeSearchText ignores case, accents, Unicode form and punctuation', () => {
  expect(normalizeSearchText(' D’Alessandro-NÚÑEZ, Íñigo')).toBe('dalessandro nunez inigo');
  expect(normalizeSearchText("D'Alessandro Núñez".normalize('NFD'))).toBe('dalessandro nunez');
});

test('an optional line maps blank to null and keeps an absent value absent', () => {
  const schema = createOptionalLineSchema(10);
  expect(['  ', null, undefined, ' a  b '].map((value) => schema.parse(value))).toEqual([
    null,
    null,
    undefined,
    'a b',
  ]);
});
