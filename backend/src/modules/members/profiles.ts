import type { Page } from '@reencuentro/contracts/common';
import type { Member, Profile } from '@reencuentro/contracts/members';
import { type RawBuilder, sql } from 'kysely';

import type { ViewerContext } from '#context';
import { requireFound } from '#http/api-error';
import { selectConnectedIds } from '#modules/connections/connected-members';
import { isMemberVisible } from '#visibility/predicates';

import { fetchMembersByName, selectVisibleMembers } from './queries';
import { addPhotoUrl } from './summary';

export async function assertMemberVisible(
  { database, viewer }: ViewerContext,
  id: string,
): Promise<void> {
  const member = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .where(isMemberVisible(viewer.id, 'users'))
    .executeTakeFirst();
  requireFound(member, 'member', id);
}

function isMutualConnection(viewerId: string, memberId: string): RawBuilder<boolean> {
  if (viewerId === memberId) return sql`false`;
  return sql`users.id = any (array(${selectConnectedIds(viewerId)} intersect ${selectConnectedIds(memberId)}))`;
}

export async function getProfile(context: ViewerContext, id: string): Promise<Profile> {
  const { database, viewer } = context;
  const mutualConnectionCount = database
    .selectFrom('users')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(isMutualConnection(viewer.id, id))
    .where(isMemberVisible(viewer.id, 'users'));
  const row = await selectVisibleMembers(context)
    .select(['users.bio', 'users.email', 'users.phone', 'users.sharesEmail', 'users.sharesPhone'])
    .select(sql<number>`${mutualConnectionCount}`.as('mutualConnectionCount'))
    .where('users.id', '=', id)
    .executeTakeFirst();
  const { email, phone, sharesEmail, sharesPhone, ...profile } = requireFound(row, 'member', id);
  const canSee = (isShared: boolean) =>
    id === viewer.id || (isShared && profile.connectionState === 'connected');
  return {
    ...addPhotoUrl(context, profile),
    email: canSee(sharesEmail) ? email : undefined,
    phone: phone && canSee(sharesPhone) ? phone : undefined,
  };
}

export async function listMutualConnections(
  context: ViewerContext,
  id: string,
  cursor: string | undefined,
): Promise<Page<Member>> {
  await assertMemberVisible(context, id);
  const members = selectVisibleMembers(context).where(isMutualConnection(context.viewer.id, id));
  return fetchMembersByName(context, members, cursor);
}
