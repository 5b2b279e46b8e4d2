import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';

import { type Database, statementNames } from './connection';

class Placeholder {
  constructor(readonly name: string) {}
}

/** An SQL expression for each parameter of a prepared query. */
export type Placeholders<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

export function createPlaceholder<Value>(name: string): RawBuilder<Value> {
  return sql`${new Placeholder(name)}`;
}

/**
 * For queries on a hot path: compiles `buildQuery` once and runs it as a named statement, which
 * saves Kysely's compilation and PostgreSQL's planning on every later call.
 */
export function prepareQuery<Values extends Record<string, unknown>, Row>(
  buildQuery: (database: Database, placeholders: Placeholders<Values>) => Compilable<Row>,
): (database: Database, values: Values) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined;

  function compileQuery(database: Database): CompiledQuery<Row> {
    const placeholders = new Proxy({}, { get: (_target, name: string) => createPlaceholder(name) });
    const query = buildQuery(database, placeholders as Placeholders<Values>).compile();
    if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`);
    return query;
  }

  return async (database, values) => {
    compiledQuery ??= compileQuery(database);
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
