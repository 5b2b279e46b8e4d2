import { z } from 'zod';

export const PAGE_SIZE = 20;

export const commonErrorStatuses = {
  invalid_input: 400,
  unauthenticated: 401,
  account_not_approved: 403,
  forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const SUPPORTED_YEAR_PATTERN = /^(19|2[01])\d\d-/;
/** An instant in a request. */
export const instantSchema = z.iso.datetime().regex(SUPPORTED_YEAR_PATTERN);
/** A calendar date in a request. */
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);
/** An instant in a response: documented as ISO 8601 without validating it on every read. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** A query parameter that counts as absent when it is empty. */
export function createFilterSchema<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess(
      (value: z.input<Schema> | '') => (value === '' ? undefined : value),
      schema.optional(),
    )
    .optional();
}

export const pageQuerySchema = z.object({ cursor: z.string().max(2000).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/**
 * Options for `refine`. The API reports `message` after the field's name; the app shows the Spanish
 * text of the error code `code` beside the field.
 */
export function describeRule(code: string, message: string, path?: string[]) {
  return { params: { code, message }, ...(path && { path }) };
}
