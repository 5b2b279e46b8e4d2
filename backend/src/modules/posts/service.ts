import type { Page } from '@reencuentro/contracts/common';
import type { NewPost, Post } from '@reencuentro/contracts/posts';

import type { ViewerContext } from '#context';
import { ApiError, requireFound } from '#http/api-error';
import { createResource } from '#http/idempotency';
import { mapPage } from '#http/pagination';
import { addAuthorPhotoUrl } from '#modules/members/summary';

import { selectPost, selectPostAuthor, selectWallPage } from './queries';

export async function listPosts(
  context: ViewerContext,
  { cursor }: { cursor?: string },
): Promise<Page<Post>> {
  const page = await selectWallPage(context.database, { viewerId: context.viewer.id }, cursor);
  return mapPage(page, (row) => addAuthorPhotoUrl(context, row));
}

export async function getPost(context: ViewerContext, postId: string): Promise<Post> {
  const [row] = await selectPost(context.database, { viewerId: context.viewer.id, postId });
  return addAuthorPhotoUrl(context, requireFound(row, 'post', postId));
}

/** Throws a 404 unless the viewer can see the post. */
export async function getPostAuthorId(
  { database, viewer }: ViewerContext,
  postId: string,
): Promise<string> {
  const [row] = await selectPostAuthor(database, { viewerId: viewer.id, postId });
  return requireFound(row, 'post', postId).authorId;
}

export async function createPost(context: ViewerContext, { text }: NewPost): Promise<Post> {
  const postId = await createResource(context, ({ database, viewer, clock }, id) =>
    database
      .insertInto('posts')
      .values({ id, authorId: viewer.id, text, createdAt: clock.now() })
      .execute(),
  );
  return getPost(context, postId);
}

export async function deletePost(context: ViewerContext, postId: string): Promise<void> {
  if ((await getPostAuthorId(context, postId)) !== context.viewer.id) {
    throw new ApiError('forbidden', `only its author can delete post ${postId}`);
  }
  await context.database.deleteFrom('posts').where('id', '=', postId).execute();
}
