import { z } from 'zod';

import { describeRule } from './common';
import { countryNames } from './countries.generated';

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => code in countryNames,
    describeRule('invalid_input', 'must be an ISO 3166-1 alpha-2 code'),
  );

/** ISO 3166-1 alpha-2 codes, ordered by Spanish name. */
export const countryCodes = Object.keys(countryNames);

export function getCountryName(code: string): string {
  return countryNames[code] ?? code;
}
