import { z } from 'zod';

import { describeRule } from './common';

/** Length as the counter, the API and PostgreSQL's `char_length` measure it. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** The first `maxLength` code points. */
export function limitLength(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) return text;
  return `${limitLength(text, maxLength - 1).trimEnd()}…`;
}

/** Lower-case words without accents or punctuation: `D’Alessandro-Núñez` gives `dalessandro nunez`. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

// With the `u` flag the surrogate range matches lone surrogates only.
const UNSTORABLE_PATTERN = /[\u0000\ud800-\udfff]/u;

/** A string that PostgreSQL stores unchanged. zod's `min` and `max` count code points. */
export const storableStringSchema = z
  .string()
  .refine(
    (text) => !UNSTORABLE_PATTERN.test(text),
    describeRule('invalid_input', 'must not contain NUL or lone surrogates'),
  );

const lineSchema = storableStringSchema.overwrite((text) =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim(),
);

/** Required single-line text, with whitespace collapsed and accents composed. */
export function createLineSchema(maxLength: number) {
  return lineSchema.min(1).max(maxLength);
}

/** Required multi-line text, trimmed. */
export function createParagraphSchema(maxLength: number) {
  return storableStringSchema.trim().min(1).max(maxLength);
}

function allowBlank(schema: z.ZodString) {
  return schema
    .nullable()
    .transform((text) => text || null)
    .optional();
}

/** Optional single-line text. Blank becomes `null`; an absent key stays absent. */
export function createOptionalLineSchema(maxLength: number) {
  return allowBlank(lineSchema.max(maxLength));
}

/** Optional multi-line text. Blank becomes `null`; an absent key stays absent. */
export function createOptionalParagraphSchema(maxLength: number) {
  return allowBlank(storableStringSchema.trim().max(maxLength));
}
