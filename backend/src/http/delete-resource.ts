import type { Database } from '#adapters/database/connection';
import type { DB } from '#adapters/database/schema.generated';

import { requireFound } from './api-error';

type TableWithId = { [Table in keyof DB]: 'id' extends keyof DB[Table] ? Table : never }[keyof DB];

/** Deletes the row of `table` that has `id`, or throws a 404. */
export async function deleteResource(
  database: Database,
  table: TableWithId,
  id: string,
): Promise<void> {
  const row = await database
    .deleteFrom(table)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  requireFound(row, `${table} row`, id);
}
