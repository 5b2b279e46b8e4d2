import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import { sql } from 'kysely';

import type { ViewerContext } from '#context';

import { assertCommentVisible } from './comments';
import { getPostAuthorId } from './service';

export const pollLabels = sql<string[]>`array(
  select label from poll_options where post_id = posts.id order by position
)`;

export const reportablePosts = {
  assertVisible: getPostAuthorId,

  async listForReview({ database }: ViewerContext, ids: string[]) {
    const rows = await database
      .selectFrom('posts')
      .select(['id', 'authorId', 'text', pollLabels.as('details')])
      .where('id', 'in', ids)
      .execute();
    return rows.map((row) => ({ ...row, targetRoute: buildPath(linkPaths.post, row) }));
  },

  setContentHidden: ({ database }: ViewerContext, id: string, hidden: boolean) =>
    database.updateTable('posts').set({ hidden }).where('id', '=', id).executeTakeFirst(),
};

export const reportableComments = {
  assertVisible: assertCommentVisible,

  async listForReview({ database }: ViewerContext, ids: string[]) {
    const rows = await database
      .selectFrom('comments')
      .select(['id', 'authorId', 'text', 'postId'])
      .where('id', 'in', ids)
      .execute();
    return rows.map(({ postId, ...row }) => ({
      ...row,
      targetRoute: buildPath(linkPaths.post, { id: postId }),
    }));
  },

  async setContentHidden({ database }: ViewerContext, id: string, hidden: boolean) {
    // The post is locked first, as its deletion does, because comment_count changes too.
    await database
      .selectFrom('posts')
      .select('id')
      .where('id', '=', database.selectFrom('comments').select('postId').where('id', '=', id))
      .forNoKeyUpdate()
      .execute();
    return database.updateTable('comments').set({ hidden }).where('id', '=', id).executeTakeFirst();
  },
};
