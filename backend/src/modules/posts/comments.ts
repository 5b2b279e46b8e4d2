import type { Page } from '@reencuentro/contracts/common';
import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import type { Comment } from '@reencuentro/contracts/posts';

import type { Database } from '#adapters/database/connection';
import { runInTransaction, type ViewerContext } from '#context';
import { ApiError, requireFound } from '#http/api-error';
import { createResource } from '#http/idempotency';
import { createChronologicalKeyset, mapPage, preparePagedQuery } from '#http/pagination';
import { addAuthorPhotoUrl, selectMemberSummary } from '#modules/members/summary';
import { notifyMembers } from '#modules/notifications/delivery';
import { isContentVisible, type UserIdOperand } from '#visibility/predicates';

import { lockPost, type PostPlaceholders, selectVisiblePosts } from './queries';
import { getPostAuthorId } from './service';

function selectComments(database: Database, viewerId: UserIdOperand) {
  return database
    .selectFrom('comments')
    .innerJoin('users as author', 'author.id', 'comments.authorId')
    .where(isContentVisible(viewerId, 'comments', 'author'))
    .select([
      'comments.id',
      'postId',
      'authorId',
      'text',
      'comments.createdAt',
      selectMemberSummary('author').as('author'),
    ]);
}

const selectCommentPage = preparePagedQuery(
  createChronologicalKeyset('comments', 'asc'),
  (database, { viewerId, postId }: PostPlaceholders, limitToPage) =>
    limitToPage(
      selectComments(database, viewerId)
        .where('postId', '=', postId)
        .where((eb) =>
          eb.exists(
            selectVisiblePosts(database, viewerId)
              .select('posts.id')
              .where('posts.id', '=', postId),
          ),
        ),
    ),
);

export async function listComments(
  context: ViewerContext,
  postId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  const page = await selectCommentPage(
    context.database,
    { viewerId: context.viewer.id, postId },
    cursor,
  );
  // Tells a post without comments from one that is not visible.
  if (page.items.length === 0) await getPostAuthorId(context, postId);
  return mapPage(page, (row) => addAuthorPhotoUrl(context, row));
}

async function getComment(context: ViewerContext, id: string): Promise<Comment> {
  const row = await selectComments(context.database, context.viewer.id)
    .where('comments.id', '=', id)
    .executeTakeFirst();
  return addAuthorPhotoUrl(context, requireFound(row, 'comment', id));
}

export async function createComment(
  context: ViewerContext,
  postId: string,
  text: string,
): Promise<Comment> {
  const commentId = await createResource(context, async (context, id) => {
    const postAuthorId = await getPostAuthorId(context, postId);
    await context.database
      .insertInto('comments')
      .values({ id, postId, authorId: context.viewer.id, text, createdAt: context.clock.now() })
      .execute();
    await notifyMembers(context, [postAuthorId], {
      category: 'wall',
      title: `${context.viewer.fullName} comentó tu publicación`,
      body: text,
      targetRoute: buildPath(linkPaths.post, { id: postId }),
      targetIds: [postId, id],
      actorId: context.viewer.id,
    });
  });
  return getComment(context, commentId);
}

export async function assertCommentVisible(context: ViewerContext, id: string): Promise<void> {
  await getPostAuthorId(context, (await getComment(context, id)).postId);
}

export function deleteComment(context: ViewerContext, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, viewer } = context;
    const row = await database
      .selectFrom('comments')
      .select(['authorId', 'postId'])
      .where('id', '=', id)
      .executeTakeFirst();
    const { authorId, postId } = requireFound(row, 'comment', id);
    if (authorId !== viewer.id) {
      await assertCommentVisible(context, id);
      throw new ApiError('forbidden', `only its author can delete comment ${id}`);
    }
    await lockPost(database, postId);
    await database.deleteFrom('comments').where('id', '=', id).execute();
  });
}
