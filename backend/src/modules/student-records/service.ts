import type { Page } from '@reencuentro/contracts/common';
import type { RecordImport, StudentRecord } from '@reencuentro/contracts/student-records';
import { sql } from 'kysely';

import { enqueueJob } from '#adapters/job-queue';
import { type AppContext, runInTransaction } from '#context';
import { deleteResource } from '#http/delete-resource';
import {
  createAlphabeticalKeyset,
  createChronologicalKeyset,
  fetchPage,
  isolateSearch,
} from '#http/pagination';

import { refreshMatchesJob } from './matches';
import { buildStudentIdKey, listFoldedWords } from './record-keys';

/** Call first in a transaction that adds or edits records: it waits for the others and outdates every match. */
export async function beginRecordsChange(context: AppContext): Promise<number> {
  const { lastValue } = await context.database
    .updateTable('recordsVersionCounter')
    .set((eb) => ({ lastValue: eb('lastValue', '+', 1) }))
    .returning('lastValue')
    .executeTakeFirstOrThrow();
  await enqueueJob(context, refreshMatchesJob, undefined);
  return lastValue;
}

export function listRecords(
  { database }: AppContext,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<StudentRecord>> {
  let query = database
    .selectFrom('studentRecords')
    .select(['id', 'fullName', 'gradYear', 'studentId', 'email', 'sortName']);
  if (q) {
    const textQuery = listFoldedWords(q)
      .map((word) => `'${word}':*`)
      .join(' & ');
    query = isolateSearch(query).where((eb) =>
      eb.or([
        sql<boolean>`search_document @@ ${textQuery || null}::tsquery`,
        eb('studentIdKey', '=', buildStudentIdKey(q)),
        eb('email', '=', q.toLowerCase()),
      ]),
    );
  }
  return fetchPage(
    database.selectFrom(query.as('studentRecords')).selectAll(),
    createAlphabeticalKeyset('studentRecords'),
    cursor,
  );
}

export async function countRecords({ database }: AppContext): Promise<number> {
  const { recordCount } = await database
    .selectFrom('studentRecords')
    .select((eb) => eb.fn.countAll<number>().as('recordCount'))
    .executeTakeFirstOrThrow();
  return recordCount;
}

export function deleteRecord(context: AppContext, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await beginRecordsChange(context);
    await deleteResource(context.database, 'studentRecords', id);
  });
}

export function listImports(
  { database }: AppContext,
  cursor: string | undefined,
): Promise<Page<RecordImport>> {
  return fetchPage(
    database.selectFrom('recordImports').selectAll(),
    createChronologicalKeyset('recordImports', 'desc'),
    cursor,
  );
}

export function undoImport(context: AppContext, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await beginRecordsChange(context);
    // An address that a later import replaced stays; that import inherits the value to restore.
    await sql`
      with revisions as (
        select *, (
          select import_id from record_revisions as later
          where later.record_id = revision.record_id and later.changes_email
            and later.records_version > revision.records_version
          order by later.records_version limit 1
        ) as later_import_id
        from record_revisions as revision where import_id = ${id}
      ), inherited as (
        update record_revisions as later set previous_email = revisions.previous_email from revisions
        where revisions.changes_email
          and (later.record_id, later.import_id) = (revisions.record_id, later_import_id)
      )
      update student_records set
        student_id = case when not adds_student_id then student_id end,
        student_id_key = case when not adds_student_id then student_id_key end,
        email = case when changes_email and later_import_id is null then previous_email else email end
      from revisions where id = record_id`.execute(context.database);
    await deleteResource(context.database, 'recordImports', id);
  });
}
