import type { Page } from '@reencuentro/contracts/common';
import type { FeedQuery, NewPost, Post } from '@reencuentro/contracts/posts';
import { addHours } from 'date-fns/addHours';

import type { ViewerContext } from '#context';
import { ApiError, createFieldError, requireFound } from '#http/api-error';
import { createResource } from '#http/idempotency';
import { mapPage } from '#http/pagination';
import { addMediaUrl, attachMedia } from '#modules/media/service';
import { addPhotoUrl } from '#modules/members/summary';

import { saveMentions } from './mentions';
import { convertPoll, savePollOptions } from './polls';
import {
  type Attachments,
  feedQueries,
  insertPost,
  type PostRow,
  selectPost,
  selectPostAuthor,
} from './queries';

function convertPost(context: ViewerContext, row: PostRow): Post {
  const { kind = 'photo', items = [], poster } = row.attachments ?? {};
  const mentions = row.mentions ?? [];
  return {
    id: row.id,
    authorId: row.author.id,
    author: addPhotoUrl(context, row.author),
    scope: row.tournamentId ? 'tournament' : 'wall',
    tournamentId: row.tournamentId,
    text: row.text,
    mediaType: kind,
    mediaKeys: items.map(({ key }) => key),
    media: items.map((item) => addMediaUrl(context, item)),
    poster: poster ? addMediaUrl(context, poster) : null,
    mentionIds: [...new Set(mentions.map(({ userId }) => userId))],
    mentions,
    poll: convertPoll(context, row),
    liked: row.liked ?? false,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    createdAt: row.createdAt,
  };
}

export async function listPosts(
  context: ViewerContext,
  { cursor, tournamentId, gradYear }: FeedQuery,
): Promise<Page<Post>> {
  const selectPage =
    feedQueries[tournamentId ? 'tournament' : 'wall'][gradYear ? 'byClass' : 'all'];
  const values = {
    viewerId: context.viewer.id,
    tournamentId: tournamentId ?? null,
    gradYear: gradYear ?? null,
  };
  return mapPage(await selectPage(context.database, values, cursor), (row) =>
    convertPost(context, row),
  );
}

export async function getPost(context: ViewerContext, postId: string): Promise<Post> {
  const [row] = await selectPost(context.database, { viewerId: context.viewer.id, postId });
  return convertPost(context, requireFound(row, 'post', postId));
}

/** Throws a 404 unless the viewer can see the post. */
export async function getPostAuthorId(
  { database, viewer }: ViewerContext,
  postId: string,
): Promise<string> {
  const [row] = await selectPostAuthor(database, { viewerId: viewer.id, postId });
  return requireFound(row, 'post', postId).authorId;
}

async function attachPostMedia(
  context: ViewerContext,
  targetId: string,
  { mediaKeys, posterKey, tournamentId }: NewPost,
): Promise<Attachments | null> {
  const items = await attachMedia(context, mediaKeys, {
    targetId,
    fieldName: 'mediaKeys',
    allowsVideo: Boolean(tournamentId),
  });
  if (items.length === 0) return null;
  if (items.every(({ kind }) => kind === 'photo')) return { kind: 'photo', items };
  if (items.length > 1)
    throw createFieldError('invalid_input', 'mediaKeys', 'must name photos or a single video');
  const [poster] = await attachMedia(context, posterKey ? [posterKey] : [], {
    targetId,
    fieldName: 'posterKey',
  });
  return { kind: 'video', items, poster };
}

export async function createPost(context: ViewerContext, post: NewPost): Promise<Post> {
  const postId = await createResource(context, async (context, id) => {
    const now = context.clock.now();
    const attachments = await attachPostMedia(context, id, post);
    await insertPost(context.database, {
      id,
      authorId: context.viewer.id,
      authorGradYear: context.viewer.gradYear,
      tournamentId: post.tournamentId ?? null,
      text: post.text,
      attachments: attachments && JSON.stringify(attachments),
      hasMentions: post.mentions.length > 0,
      pollClosesAt: post.poll ? addHours(now, 24 * post.poll.durationDays).toISOString() : null,
      createdAt: now.toISOString(),
    });
    if (post.poll) await savePollOptions(context, id, post.poll.options);
    if (post.mentions.length > 0) await saveMentions(context, id, post);
  });
  return getPost(context, postId);
}

export async function deletePost(context: ViewerContext, postId: string): Promise<void> {
  if ((await getPostAuthorId(context, postId)) !== context.viewer.id) {
    throw new ApiError('forbidden', `only its author can delete post ${postId}`);
  }
  await context.database.deleteFrom('posts').where('id', '=', postId).execute();
}
