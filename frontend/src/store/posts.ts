import { type Comment, type NewPost, type Post, postEndpoints } from '@reencuentro/contracts/posts';

import { callApi } from '@/api/client';
import { hasErrorCode } from '@/api/request-error';
import { showErrorToast } from '@/utils/toast';

import {
  createQueryKey,
  defineEntityType,
  getEntity,
  insertIntoList,
  invalidateQueries,
  patchEntity,
  putEntity,
  removeEntity,
} from './cache';

export const postEntity = defineEntityType<Post>('post');
export const commentEntity = defineEntityType<Comment>('comment');

export async function publishPost(body: NewPost, idempotencyKey: string): Promise<void> {
  putEntity(postEntity, await callApi(postEndpoints.createPost, { body }, { idempotencyKey }));
  invalidateQueries(postEndpoints.listPosts);
}

export async function refreshPost(id: string): Promise<Post> {
  const post = await callApi(postEndpoints.getPost, { params: { id } });
  putEntity(postEntity, post);
  return post;
}

export async function voteInPoll(id: string, optionId: string): Promise<void> {
  try {
    putEntity(
      postEntity,
      await callApi(postEndpoints.voteInPoll, { params: { id }, body: { optionId } }),
    );
  } catch (error) {
    // The poll closed while it was on screen, so its results are now available.
    if (hasErrorCode(error, 'poll_closed')) await refreshPost(id);
    throw error;
  }
}

export async function deletePost(id: string): Promise<void> {
  await callApi(postEndpoints.deletePost, { params: { id } });
  removeEntity(postEntity, id);
}

// By post id, while a request is in flight. Apart from the cache, where a reload could revert the tap.
const requestedLikes = new Map<string, boolean>();

/** Optimistic. One request per post is in flight, and taps made meanwhile are sent after it. */
export async function toggleLike({ id, liked, likeCount }: Post): Promise<void> {
  patchEntity(postEntity, id, () => ({ liked: !liked, likeCount: likeCount + (liked ? -1 : 1) }));
  const isInFlight = requestedLikes.has(id);
  requestedLikes.set(id, !liked);
  if (isInFlight) return;
  let confirmedState = { liked, likeCount };
  try {
    while (requestedLikes.get(id) !== confirmedState.liked) {
      const endpoint = confirmedState.liked ? postEndpoints.unlikePost : postEndpoints.likePost;
      confirmedState = await callApi(endpoint, { params: { id } });
    }
  } catch (error) {
    showErrorToast(error);
  }
  requestedLikes.delete(id);
  patchEntity(postEntity, id, () => confirmedState);
}

export async function addComment(postId: string, text: string): Promise<void> {
  const params = { id: postId };
  const comment = await callApi(postEndpoints.createComment, { params, body: { text } });
  // After a lost response, a reload may have fetched and counted the comment before this retry.
  if (getEntity(commentEntity, comment.id)) return invalidateQueries(postEndpoints.getPost);
  putEntity(commentEntity, comment);
  insertIntoList(createQueryKey(postEndpoints.listComments, { params }), comment.id, 'end');
  patchEntity(postEntity, postId, ({ commentCount }) => ({ commentCount: commentCount + 1 }));
}

export async function deleteComment({ id, postId }: Comment): Promise<void> {
  await callApi(postEndpoints.deleteComment, { params: { id } });
  removeEntity(commentEntity, id);
  patchEntity(postEntity, postId, ({ commentCount }) => ({ commentCount: commentCount - 1 }));
}
