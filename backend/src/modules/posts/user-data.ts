import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import type { ViewerContext } from '#context';

import { lockPost } from './queries';
import { pollLabels } from './reportable';

const DELETION_BATCH_SIZE = 200;

export async function exportUserData({ database, viewer }: ViewerContext) {
  return {
    posts: await database
      .selectFrom('posts')
      .select(['id', 'tournamentId', 'text', 'likeCount', 'commentCount', 'hidden', 'createdAt'])
      .select(['pollClosesAt', pollLabels.as('pollOptions')])
      .where('authorId', '=', viewer.id)
      .orderBy('createdAt')
      .execute(),
    comments: await database
      .selectFrom('comments')
      .select(['id', 'postId', 'text', 'hidden', 'createdAt'])
      .where('authorId', '=', viewer.id)
      .orderBy('createdAt')
      .execute(),
    likes: await database
      .selectFrom('likes')
      .select('postId')
      .where('userId', '=', viewer.id)
      .execute(),
    pollVotes: await database
      .selectFrom('pollVotes as vote')
      .innerJoin('pollOptions as option', (join) =>
        join.onRef('option.postId', '=', 'vote.postId').onRef('option.id', '=', 'vote.optionId'),
      )
      .select(['vote.postId', 'option.label'])
      .where('userId', '=', viewer.id)
      .execute(),
    mentions: await database
      .selectFrom('mentions')
      .select('postId')
      .distinct()
      .where('userId', '=', viewer.id)
      .execute(),
  };
}

/**
 * Removes one batch of the user's posts, likes, comments and votes. Each post has its own transaction,
 * as in every other write, so that a large account neither blocks other members nor deadlocks with them.
 */
export async function deleteUserData(database: Database, userId: string) {
  const { rows } = await sql<{ id: string }>`
    select id from posts where author_id = ${userId}
    union all select post_id from likes where user_id = ${userId}
    union all select post_id from comments where author_id = ${userId}
    union all select post_id from poll_votes where user_id = ${userId}
    limit ${DELETION_BATCH_SIZE}`.execute(database);
  for (const postId of new Set(rows.map(({ id }) => id))) {
    await database.transaction().execute(async (transaction) => {
      await lockPost(transaction, postId);
      await sql`with
        deleted_like as (delete from likes where post_id = ${postId} and user_id = ${userId}),
        deleted_comments as (delete from comments where post_id = ${postId} and author_id = ${userId}),
        deleted_vote as (delete from poll_votes where post_id = ${postId} and user_id = ${userId})
        delete from posts where id = ${postId} and author_id = ${userId}`.execute(transaction);
    });
  }
  return { hasMore: rows.length === DELETION_BATCH_SIZE };
}
