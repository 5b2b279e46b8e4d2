import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import type { NewPost } from '@reencuentro/contracts/posts';
import type { MemberSummary } from '@reencuentro/contracts/users';

import type { ViewerContext } from '#context';
import { ApiError } from '#http/api-error';
import { selectConnectedMembers } from '#modules/connections/connected-members';
import { matchesName } from '#modules/members/search-document';
import { addPhotoUrl, selectMemberSummary } from '#modules/members/summary';
import { notifyMembers } from '#modules/notifications/delivery';

const MAX_SUGGESTIONS = 8;

export async function suggestMentions(
  context: ViewerContext,
  query: string,
): Promise<MemberSummary[]> {
  const rows = await selectConnectedMembers(context)
    .select(selectMemberSummary('users').as('member'))
    .where(matchesName('users', query))
    .orderBy('users.sortName')
    .limit(MAX_SUGGESTIONS)
    .execute();
  return rows.map(({ member }) => addPhotoUrl(context, member));
}

/** Stores a new post's mentions and notifies each mentioned member once. */
export async function saveMentions(
  context: ViewerContext,
  postId: string,
  { text, mentions }: NewPost,
): Promise<void> {
  const userIds = mentions.map(({ userId }) => userId);
  const connections = await selectConnectedMembers(context)
    .select('users.id')
    .where('users.id', 'in', userIds)
    .execute();
  const invalidFields = userIds.flatMap((userId, index) =>
    connections.some(({ id }) => id === userId)
      ? []
      : [[`mentions.${index}`, `${userId} is not a connection`] as const],
  );
  if (invalidFields.length > 0) {
    throw new ApiError('mention_not_connected', 'mentions must name accepted connections', {
      fields: Object.fromEntries(invalidFields),
    });
  }

  await context.database
    .insertInto('mentions')
    .values(
      mentions.map(({ userId, start, end }) => ({
        postId,
        userId,
        startOffset: start,
        endOffset: end,
      })),
    )
    .execute();
  await notifyMembers(context, userIds, {
    category: 'wall',
    title: `${context.viewer.fullName} te mencionó`,
    body: text,
    targetRoute: buildPath(linkPaths.post, { id: postId }),
    targetIds: [postId],
    actorId: context.viewer.id,
  });
}
