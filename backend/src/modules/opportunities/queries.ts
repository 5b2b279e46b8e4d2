import type { Page } from '@reencuentro/contracts/common';
import type {
  Opportunity,
  OpportunityFilter,
  OpportunityType,
} from '@reencuentro/contracts/opportunities';
import { normalizeSearchText } from '@reencuentro/contracts/text';
import { sql } from 'kysely';

import type { AppContext, ViewerContext } from '#context';
import { requireFound } from '#http/api-error';
import { createChronologicalKeyset, fetchPage, mapPage } from '#http/pagination';
import { addAuthorPhotoUrl, selectMemberSummary } from '#modules/members/summary';
import { formatSchoolTime } from '#modules/school/time';
import { isContentVisible } from '#visibility/predicates';

const MAX_CITY_COUNT = 500;

/** Today in the school's time zone, as `YYYY-MM-DD`. */
export function getSchoolDate(context: AppContext): string {
  return formatSchoolTime(context, context.clock.now(), 'yyyy-MM-dd');
}

function buildPredicates(context: ViewerContext) {
  return {
    current: sql<boolean>`expires_at >= ${getSchoolDate(context)}`,
    own: sql<boolean>`author_id = ${context.viewer.id}`,
  };
}

function selectVisibleOpportunities(
  context: ViewerContext,
  { type, city = '', scope }: OpportunityFilter,
) {
  const predicates = buildPredicates(context);
  let query = context.database
    .selectFrom('opportunities')
    .innerJoin('users as author', 'author.id', 'opportunities.authorId')
    .where(isContentVisible(context.viewer.id, 'opportunities', 'author'))
    .where((eb) => (scope ? predicates[scope] : eb.or([predicates.current, predicates.own])));
  if (type) query = query.where('type', '=', type);
  if (city.trim()) query = query.where('normalizedCity', '=', normalizeSearchText(city));
  return query;
}

function selectOpportunities(context: ViewerContext, filter: OpportunityFilter) {
  const { current, own } = buildPredicates(context);
  const isAdmin = sql.lit(context.viewer.role === 'admin');
  return selectVisibleOpportunities(context, filter)
    .selectAll('opportunities')
    .select([
      selectMemberSummary('author').as('author'),
      sql<boolean>`not ${current}`.as('isExpired'),
      sql<boolean>`${own} or (is_official and ${isAdmin})`.as('canEdit'),
    ]);
}

export async function listOpportunities(
  context: ViewerContext,
  filter: OpportunityFilter,
): Promise<Page<Opportunity>> {
  const keyset = createChronologicalKeyset('opportunities', 'desc');
  const page = await fetchPage(selectOpportunities(context, filter), keyset, filter.cursor);
  return mapPage(page, (row) => addAuthorPhotoUrl(context, row));
}

export async function getOpportunity(context: ViewerContext, id: string): Promise<Opportunity> {
  const row = await selectOpportunities(context, {})
    .where('opportunities.id', '=', id)
    .executeTakeFirst();
  return addAuthorPhotoUrl(context, requireFound(row, 'opportunity', id));
}

/** Each city appears once, in its most frequent spelling. */
export async function listOpportunityCities(
  context: ViewerContext,
  type?: OpportunityType,
): Promise<{ items: string[] }> {
  const rows = await selectVisibleOpportunities(context, { type, scope: 'current' })
    .select(sql<string>`mode() within group (order by opportunities.city)`.as('city'))
    .groupBy('normalizedCity')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('normalizedCity')
    .limit(MAX_CITY_COUNT)
    .execute();
  return { items: rows.map(({ city }) => city) };
}
