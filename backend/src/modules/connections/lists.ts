import type { Page } from '@reencuentro/contracts/common';
import type { RequestDirection } from '@reencuentro/contracts/connections';
import type { Member } from '@reencuentro/contracts/members';

import type { ViewerContext } from '#context';
import { fetchPage, type Keyset, mapPage } from '#http/pagination';
import { fetchMembersByName, selectVisibleMembers } from '#modules/members/queries';
import { matchesName } from '#modules/members/search-document';
import { addPhotoUrl } from '#modules/members/summary';

import { selectConnectedIds } from './connected-members';

const newestRequestFirst: Keyset<'createdAt' | 'connectionId'> = {
  direction: 'desc',
  columns: [
    { column: 'request.createdAt', field: 'createdAt', type: 'timestamptz' },
    { column: 'request.id', field: 'connectionId', type: 'uuid' },
  ],
};

export function listConnections(
  context: ViewerContext,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<Member>> {
  const members = selectVisibleMembers(context)
    .where('users.id', 'in', selectConnectedIds(context.viewer.id))
    .where(matchesName('users', q));
  return fetchMembersByName(context, members, cursor);
}

function selectRequests(context: ViewerContext, direction: RequestDirection) {
  const isSent = direction === 'sent';
  return selectVisibleMembers(context)
    .innerJoin('connections as request', isSent ? 'request.toId' : 'request.fromId', 'users.id')
    .where(isSent ? 'request.fromId' : 'request.toId', '=', context.viewer.id)
    .where('request.status', '!=', 'accepted')
    .where('connection.state', '=', direction);
}

export async function listConnectionRequests(
  context: ViewerContext,
  { direction, cursor }: { direction: RequestDirection; cursor?: string },
): Promise<Page<Member>> {
  const requests = selectRequests(context, direction).select('request.createdAt');
  const page = await fetchPage(requests, newestRequestFirst, cursor);
  return mapPage(page, (row) => addPhotoUrl(context, row));
}

export function countConnectionRequests(context: ViewerContext): Promise<{ requestCount: number }> {
  return selectRequests(context, 'received')
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('requestCount'))
    .executeTakeFirstOrThrow();
}
