import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import type { ViewerContext } from '#context';

import { pollLabels } from './reportable';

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
 * Locks the posts that deleting the user removes or recounts. Writers that arrive later then wait
 * for the deletion without holding a row that it needs.
 */
export async function lockUserData(transaction: Database, userId: string): Promise<void> {
  const ownPostIds = sql`select id from posts where author_id = ${userId}`;
  // These rows come first, because removing one locks it before its trigger updates the post.
  for (const table of ['likes', 'comments', 'poll_votes']) {
    await sql`select count(*) from (
      select from ${sql.table(table)} where post_id = any(array(${ownPostIds})) for update
    ) as locked`.execute(transaction);
  }
  await sql`select from posts where id = any(array(
    ${ownPostIds}
    union select post_id from likes where user_id = ${userId}
    union select post_id from comments where author_id = ${userId}
    union select post_id from poll_votes where user_id = ${userId}
  )) for update`.execute(transaction);
}
