import type { Page } from '@reencuentro/contracts/common';
import type { CaseQuery, CaseStatus, ModerationCase } from '@reencuentro/contracts/moderation';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { AppContext, ViewerContext } from '#context';
import { createInstantKeyset, fetchPage } from '#http/pagination';
import { selectUsers } from '#modules/accounts/queries';
import { addMediaUrl, mediaColumns } from '#modules/media/service';
import { addPhotoUrl, selectMemberSummary } from '#modules/members/summary';

import { reportables, type ReviewedItem } from './targets';

const MAX_LISTED_REPORTS = 10;

const latestReports = sql<ModerationCase['reports']>`to_json(array(
  select json_build_object(
    'id', reports.id, 'reason', reason, 'reporterName', full_name,
    'createdAt', to_char(reports.created_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  )
  from reports join users on users.id = reporter_id
  where target_id = cases.id order by reports.created_at desc limit ${sql.lit(MAX_LISTED_REPORTS)}
))`;

function selectCases({ database }: AppContext, status: CaseStatus) {
  return database
    .selectFrom('moderationCases as cases')
    .select((eb) => [
      'id',
      'targetType',
      'status',
      'updatedAt',
      latestReports.as('reports'),
      sql<number>`(select count(*) from reports where target_id = cases.id)`.as('reportCount'),
      jsonArrayFrom(
        eb
          .selectFrom('media')
          .select([...mediaColumns, 'media.kind'])
          .whereRef('media.targetId', '=', 'cases.id')
          .orderBy('media.createdAt'),
      ).as('media'),
    ])
    .where('status', '=', status);
}

async function loadItems(
  context: ViewerContext,
  cases: Pick<ModerationCase, 'id' | 'targetType'>[],
) {
  const items: ReviewedItem[] = [];
  for (const targetType of new Set(cases.map((row) => row.targetType))) {
    const ids = cases.filter((row) => row.targetType === targetType).map(({ id }) => id);
    items.push(...(await reportables[targetType].listForReview(context, ids)));
  }
  return items;
}

async function loadAuthors(context: ViewerContext, items: ReviewedItem[]) {
  const rows = await selectUsers(context.database)
    .select(selectMemberSummary('users').as('member'))
    .where('id', '=', sql<string>`any(${items.flatMap(({ authorId }) => authorId ?? [])})`)
    .execute();
  return rows.map(({ status, member }) => ({ ...addPhotoUrl(context, member), status }));
}

export async function listModerationCases(
  context: ViewerContext,
  { status, cursor }: CaseQuery,
): Promise<Page<ModerationCase>> {
  const page = await fetchPage(
    selectCases(context, status),
    createInstantKeyset('cases', 'updatedAt', status === 'open' ? 'asc' : 'desc'),
    cursor,
  );
  const items = await loadItems(context, page.items);
  const authors = await loadAuthors(context, items);
  const cases = page.items.flatMap((row) => {
    const item = items.find(({ id }) => id === row.id);
    // The item was deleted after the page was read.
    if (!item) return [];
    return {
      title: null,
      details: [],
      ...item,
      ...row,
      author: authors.find(({ id }) => id === item.authorId) ?? null,
      media: row.media.map((media) => ({ ...addMediaUrl(context, media), kind: media.kind })),
    };
  });
  return { ...page, items: cases };
}

export function countOpenReports({ database }: AppContext): Promise<{ openCount: number }> {
  return database
    .selectFrom('moderationCases')
    .select((eb) => eb.fn.countAll<number>().as('openCount'))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
}
