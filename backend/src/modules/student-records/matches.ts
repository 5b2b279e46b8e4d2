// Matches are stored, so that filtering the queue costs one join, and recomputed when outdated.
import type {
  RecordMatch,
  RecordValues,
  StudentRecord,
} from '@reencuentro/contracts/student-records';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import type { Job } from '#adapters/job-queue';
import { hasChangeRequest } from '#modules/accounts/queries';

import { findBestMatch, listNameVariants } from './matching';
import { buildStudentIdKey, listNameWords } from './record-keys';

const BATCH_SIZE = 100;
const MAX_CANDIDATE_COUNT = 20;
const MAX_QUERY_WORD_COUNT = 8;

interface ReviewedAccount extends RecordValues {
  userId: string;
  userVersion: number;
  recordsVersion: number;
}

function selectOutdatedAccounts(database: Database) {
  return database
    .selectFrom('users')
    .crossJoin('recordsVersionCounter as counter')
    .leftJoin('recordMatches', 'recordMatches.userId', 'users.id')
    .select((eb) => [
      'users.id as userId',
      'users.version as userVersion',
      'counter.lastValue as recordsVersion',
      'users.studentId',
      eb.fn.coalesce('requestedFullName', 'fullName').as('fullName'),
      eb.fn.coalesce('requestedGradYear', 'gradYear', eb.lit(0)).as('gradYear'),
      eb.case().when('isEmailConfirmed', '=', true).then(eb.ref('email')).end().as('email'),
    ])
    .where(
      sql<boolean>`(user_version, records_version) is distinct from (users.version, counter.last_value)`,
    );
}

/** All the words in any class, or any two of them within a year of the stated class. */
function buildNameQuery(words: string[], gradYear: number): string | null {
  const lexemes = words.slice(0, MAX_QUERY_WORD_COUNT).map((word) => `'${word}'`);
  if (lexemes.length < 2) return null;
  const pairs = lexemes
    .slice(0, -1)
    .map((lexeme, index) => `${lexeme} & (${lexemes.slice(index + 1).join(' | ')})`);
  const years = [gradYear - 1, gradYear, gradYear + 1].map((year) => `'${year}'`);
  return `${lexemes.join(' & ')} | (${years.join(' | ')}) & (${pairs.join(' | ')})`;
}

/** For each account, in order, the records that share its address, its student id or its name. */
async function findCandidates(
  database: Database,
  accounts: ReviewedAccount[],
): Promise<StudentRecord[][]> {
  const searches = accounts.map(({ fullName, gradYear, studentId, email }, index) => {
    const words = [...new Set(listNameWords(fullName))];
    return {
      index,
      email,
      words,
      year: gradYear,
      key: buildStudentIdKey(studentId),
      query: buildNameQuery(words, gradYear),
    };
  });
  // The name words of the record that the application lacks; one lexeme is the year.
  const extraWordCount = sql`length(ts_delete(search_document, search.words)) - 1`;
  const conditions = [
    sql`student_records.email = search.email`,
    sql`student_id_key = search.key`,
    sql`search_document @@ search.query and ${extraWordCount} in (0, length(search_document) - 1 - cardinality(search.words))`,
  ];
  const branches = conditions.map(
    (condition) => sql`(
      select id, full_name as "fullName", grad_year as "gradYear", student_id as "studentId", email
      from student_records where ${condition}
      order by abs(grad_year - search.year), abs(length(search_document) - 1 - cardinality(search.words)), id
      limit ${sql.lit(MAX_CANDIDATE_COUNT)}
    )`,
  );
  const { rows } = await sql<{ records: StudentRecord[] | null }>`
    select (select json_agg(record order by id) from (${sql.join(branches, sql` union `)}) as record) as records
    from json_to_recordset(${JSON.stringify(searches)})
      as search (index integer, email text, words text[], year integer, key text, query tsquery)
    order by search.index`.execute(database);
  return rows.map(({ records }) => records ?? []);
}

async function storeMatches(database: Database, accounts: ReviewedAccount[]): Promise<void> {
  const candidates = await findCandidates(database, accounts);
  const matches = accounts.map((account, index) => {
    const match = findBestMatch(account, candidates[index] ?? []);
    return {
      user_id: account.userId,
      user_version: account.userVersion,
      records_version: account.recordsVersion,
      record_id: match?.record.id,
      reasons: match?.reasons ?? [],
      is_conclusive: match?.isConclusive ?? false,
      is_ambiguous: match?.isAmbiguous ?? false,
      name_variants: match ? listNameVariants(match.record.fullName) : [],
    };
  });
  // An account or a record may have been deleted since it was read.
  await sql`
    insert into record_matches
    select * from json_populate_recordset(null::record_matches, ${JSON.stringify(matches)})
    where exists (select from users where id = user_id)
      and (record_id is null or exists (select from student_records where id = record_id))
    order by user_id
    on conflict (user_id) do update set
      user_version = excluded.user_version, records_version = excluded.records_version,
      record_id = excluded.record_id, reasons = excluded.reasons, name_variants = excluded.name_variants,
      is_conclusive = excluded.is_conclusive, is_ambiguous = excluded.is_ambiguous`.execute(
    database,
  );
}

/** Brings the match of every application and change request up to date. */
export async function refreshMatches(database: Database): Promise<void> {
  const accounts = await selectOutdatedAccounts(database)
    .where((eb) => eb.or([eb('status', 'in', ['pending', 'rejected']), hasChangeRequest]))
    .execute();
  while (accounts.length > 0) await storeMatches(database, accounts.splice(0, BATCH_SIZE));
}

export const refreshMatchesJob: Job = {
  name: 'refresh_record_matches',
  isBulk: true,
  run: ({ database }) => refreshMatches(database),
};

/** On approval: a record that agrees with the account on more than one point becomes that member's. */
export async function claimMatchedRecord(transaction: Database, userId: string): Promise<void> {
  const accounts = await selectOutdatedAccounts(transaction)
    .where('users.id', '=', userId)
    .execute();
  if (accounts.length > 0) await storeMatches(transaction, accounts);
  await sql`
    with match as (delete from record_matches where user_id = ${userId} returning *)
    insert into record_claims (user_id, record_id)
    select user_id, record_id from match where cardinality(reasons) > 1 and not is_ambiguous
    on conflict (user_id) do update set record_id = excluded.record_id`.execute(transaction);
}

// A member who was approved before the import has no claim, and is recognized by name and class year.
const claimant = sql<RecordMatch['claimedBy']>`(
  select json_build_object('id', id, 'fullName', full_name, 'memberNumber', member_number)
  from users where id = coalesce(
    (select user_id from record_claims
      where record_id = record.id and user_id <> match.user_id limit 1),
    (select id from users
      where grad_year = record.grad_year and sort_name = any (match.name_variants)
        and member_number is not null and id <> match.user_id
        and (select user_id from record_claims where user_id = users.id) is null
      limit 1)
  )
)`;

const isContested = sql<boolean>`exists (
  select from record_matches as other
  where other.record_id = match.record_id and other.user_id <> match.user_id
    and cardinality(other.reasons) > 1
    and (select status from users where id = other.user_id) = 'pending'
)`;

const strength = sql`case when match.is_conclusive and not ${isContested} and ${claimant} is null
  then 'strong' else 'possible' end`;

const matchSource = sql`
  from record_matches as match join student_records as record on record.id = match.record_id
  where match.user_id = users.id and match.user_version = users.version`;

/** `strong`, `possible` or `none`, for the `users` row. Call `refreshMatches` first. */
export const matchStrength = sql<string>`coalesce((select ${strength} ${matchSource}), 'none')`;

/** The stored match of the `users` row, with the claims that hold now. Call `refreshMatches` first. */
export const recordMatch = sql<RecordMatch | null>`(
  select json_build_object(
    'record', json_build_object(
      'id', record.id, 'fullName', record.full_name, 'gradYear', record.grad_year,
      'studentId', record.student_id, 'email', record.email
    ),
    'strength', ${strength},
    'reasons', match.reasons, 'isAmbiguous', match.is_ambiguous,
    'isContested', ${isContested}, 'claimedBy', ${claimant}
  ) ${matchSource}
)`;
