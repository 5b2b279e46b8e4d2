import type { LikeState } from '@reencuentro/contracts/posts';
import { type RawBuilder, sql } from 'kysely';

import { prepareQuery } from '#adapters/database/prepared';
import type { ViewerContext } from '#context';
import { requireFound } from '#http/api-error';

import { selectVisiblePosts, type PostPlaceholders } from './queries';

// One statement checks visibility, locks the post (first, as its deletion does) and writes. It reads
// like_count before the trigger updates it, so the result adds the change itself.
function prepareLikeChange(
  countChange: 1 | -1,
  buildWrite: (viewerId: RawBuilder<string>) => RawBuilder<unknown>,
) {
  return prepareQuery((database, { viewerId, postId }: PostPlaceholders) =>
    database
      .with('post', () =>
        selectVisiblePosts(database, viewerId)
          .select(['posts.id', 'posts.likeCount'])
          .where('posts.id', '=', postId)
          .forNoKeyUpdate('posts'),
      )
      .with('change', () => sql<{ postId: string }>`(${buildWrite(viewerId)} returning post_id)`)
      .selectFrom('post')
      .select(
        sql<number>`like_count + ${sql.lit(countChange)} * (select count(*) from change)`.as(
          'likeCount',
        ),
      ),
  );
}

const insertLike = prepareLikeChange(
  1,
  (viewerId) =>
    sql`insert into likes (post_id, user_id) select id, ${viewerId} from post on conflict do nothing`,
);

const deleteLike = prepareLikeChange(
  -1,
  (viewerId) =>
    sql`delete from likes where post_id = (select id from post) and user_id = ${viewerId}`,
);

export async function setPostLiked(
  { database, viewer }: ViewerContext,
  postId: string,
  liked: boolean,
): Promise<LikeState> {
  const [row] = await (liked ? insertLike : deleteLike)(database, { viewerId: viewer.id, postId });
  return { liked, likeCount: requireFound(row, 'post', postId).likeCount };
}
