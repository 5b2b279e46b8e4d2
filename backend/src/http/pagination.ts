import {
  dateSchema,
  idSchema,
  instantSchema,
  type Page,
  PAGE_SIZE,
} from '@reencuentro/contracts/common';
import { storableStringSchema } from '@reencuentro/contracts/text';
import { type Compilable, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '#adapters/database/connection';
import { createPlaceholder, type Placeholders, prepareQuery } from '#adapters/database/prepared';

import { createFieldError } from './api-error';

const ITERATION_BATCH_SIZE = 1000;

const cursorValueSchemas = {
  timestamptz: instantSchema,
  date: dateSchema,
  uuid: idSchema,
  text: storableStringSchema,
  integer: z.int32(),
};

/** A total order for a list. The last column must be unique. */
export interface Keyset<Field extends string = string> {
  direction: 'asc' | 'desc';
  /** `field` is the key of the result row that holds the value of the SQL `column`. */
  columns: { column: string; field: Field; type: keyof typeof cursorValueSchemas }[];
}

/** By the instant in `field`, then `id`. */
export function createInstantKeyset<Field extends string>(
  table: string,
  field: Field,
  direction: Keyset['direction'],
): Keyset<Field | 'id'> {
  return {
    direction,
    columns: [
      { column: `${table}.${field}`, field, type: 'timestamptz' },
      { column: `${table}.id`, field: 'id', type: 'uuid' },
    ],
  };
}

/** The usual order: by `createdAt`, then `id`. */
export function createChronologicalKeyset(table: string, direction: Keyset['direction']) {
  return createInstantKeyset(table, 'createdAt', direction);
}

/** By `sortName`, then `id`. */
export function createAlphabeticalKeyset(table: string): Keyset<'sortName' | 'id'> {
  return {
    direction: 'asc',
    columns: [
      { column: `${table}.sortName`, field: 'sortName', type: 'text' },
      { column: `${table}.id`, field: 'id', type: 'uuid' },
    ],
  };
}

export function decodeCursor({ columns }: Keyset, cursor: string): unknown[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return columns.map(({ type }, index) => cursorValueSchemas[type].parse(values[index]));
  } catch {
    throw createFieldError('invalid_input', 'cursor', 'is not a nextCursor of this list');
  }
}

/** Turns up to `PAGE_SIZE + 1` ordered rows into a page; the extra row proves that more follow. */
export function createPage<Field extends string, Row extends Record<Field, unknown>>(
  { columns }: Keyset<Field>,
  rows: Row[],
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  if (!lastRow) return { items, nextCursor: null };
  const values = columns.map(({ field }) => lastRow[field]);
  return { items, nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url') };
}

function applyKeyset<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { columns, direction }: Keyset,
  cursorValues: unknown[] | undefined,
): SelectQueryBuilder<Tables, Table, Row> {
  const references = columns.map(({ column }) => sql.ref(column));
  const orderedQuery = references
    .reduce((partialQuery, reference) => partialQuery.orderBy(reference, direction), query)
    .limit(sql.lit(PAGE_SIZE + 1));
  if (!cursorValues) return orderedQuery;
  const values = columns.map(({ type }, index) => sql`${cursorValues[index]}::${sql.raw(type)}`);
  const operator = direction === 'asc' ? '>' : '<';
  return orderedQuery.where(sql`(${sql.join(references)})`, operator, sql`(${sql.join(values)})`);
}

export async function fetchPage<
  Tables,
  Table extends keyof Tables,
  Field extends string,
  Row extends Record<Field, unknown>,
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  keyset: Keyset<Field>,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const cursorValues = cursor ? decodeCursor(keyset, cursor) : undefined;
  return createPage(keyset, (await applyKeyset(query, keyset, cursorValues).execute()) as Row[]);
}

/** Every row of `query`, read in batches, so that a long export holds no connection and little memory. */
export async function* iterateRows<
  Tables,
  Table extends keyof Tables,
  Field extends string,
  Row extends Record<Field, unknown>,
>(query: SelectQueryBuilder<Tables, Table, Row>, keyset: Keyset<Field>): AsyncGenerator<Row> {
  let lastRow: Row | undefined;
  do {
    const cursorValues = lastRow && keyset.columns.map(({ field }) => lastRow?.[field]);
    const rows = (await applyKeyset(query, keyset, cursorValues)
      .limit(ITERATION_BATCH_SIZE)
      .execute()) as Row[];
    yield* rows;
    lastRow = rows[ITERATION_BATCH_SIZE - 1];
  } while (lastRow);
}

/**
 * Makes PostgreSQL find all matches through their own indexes and sort afterwards. Otherwise it walks
 * the alphabetical index expecting early matches, and reads the whole table to reach `Ximena`.
 */
export function isolateSearch<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
): SelectQueryBuilder<Tables, Table, Row> {
  return query.offset(sql.lit(0));
}

export type LimitToPage = <Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
) => SelectQueryBuilder<Tables, Table, Row>;

/** `fetchPage` for a hot path. `buildQuery` applies `limitToPage` to the query or to a subquery. */
export function preparePagedQuery<
  Values extends Record<string, unknown>,
  Field extends string,
  Row extends Record<Field, unknown>,
>(
  keyset: Keyset<Field>,
  buildQuery: (
    database: Database,
    placeholders: Placeholders<Values>,
    limitToPage: LimitToPage,
  ) => Compilable<Row>,
): (database: Database, values: Values, cursor: string | undefined) => Promise<Page<Row>> {
  const prepareVariant = (cursorValues?: unknown[]) =>
    prepareQuery<Values, Row>((database, placeholders) =>
      buildQuery(database, placeholders, (query) => applyKeyset(query, keyset, cursorValues)),
    );
  const selectFirstPage = prepareVariant();
  // The cursor's placeholders are named by index, which is how spreading its array passes them.
  const selectLaterPage = prepareVariant(
    keyset.columns.map((_column, index) => createPlaceholder(String(index))),
  );
  return async (database, values, cursor) => {
    const rows = cursor
      ? await selectLaterPage(database, { ...values, ...decodeCursor(keyset, cursor) })
      : await selectFirstPage(database, values);
    return createPage(keyset, rows);
  };
}

export function mapPage<Row, Item>(page: Page<Row>, convertRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => convertRow(row)), nextCursor: page.nextCursor };
}
