import { z } from 'zod';

import {
  createFilterSchema,
  createPageSchema,
  describeRule,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoints } from './endpoint';
import { mediaKindSchema, mediaSchema } from './media';
import { newPollSchema, pollSchema } from './polls';
import { createParagraphSchema, storableStringSchema } from './text';
import { gradYearQuerySchema, memberSummarySchema } from './users';

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_PHOTOS = 6;
export const MAX_COMMENT_LENGTH = 500;
const MAX_MENTIONS = 200;

export const postErrorStatuses = {
  empty_post: 400,
  mention_not_connected: 400,
  duplicate_poll_option: 400,
  poll_closed: 409,
} as const;

/** `start` and `end` are `text.slice` offsets. */
const mentionSchema = z.object({ userId: idSchema, start: z.int().min(0), end: z.int().min(0) });
export type Mention = z.infer<typeof mentionSchema>;

function areMentionsValid(text: string, mentions: Mention[]): boolean {
  const splitsCharacter = (offset: number) => /[\udc00-\udfff]/.test(text.charAt(offset));
  return [...mentions]
    .sort((left, right) => left.start - right.start)
    .every(
      ({ start, end }, index, sortedMentions) =>
        (sortedMentions[index - 1]?.end ?? 0) <= start &&
        start < end &&
        end <= text.length &&
        ![start, end].some(splitsCharacter),
    );
}

export const newPostSchema = z
  .object({
    // Not trimmed, because that would move the mentions' offsets.
    text: storableStringSchema.max(MAX_POST_LENGTH).default(''),
    /** Photos, or one video in a tournament's community. */
    mediaKeys: z.array(idSchema).max(MAX_POST_PHOTOS).default([]),
    /** A photo that shows until the video plays. */
    posterKey: idSchema.nullish(),
    mentions: z.array(mentionSchema).max(MAX_MENTIONS).default([]),
    poll: newPollSchema.nullish(),
    tournamentId: idSchema.nullish(),
  })
  .refine(
    ({ text, mediaKeys }) => text.trim() !== '' || mediaKeys.length > 0,
    describeRule('empty_post', 'must not be blank in a post without media', ['text']),
  )
  .refine(
    ({ text, mentions }) => areMentionsValid(text, mentions),
    describeRule('invalid_input', 'must be disjoint ranges of whole characters in text', [
      'mentions',
    ]),
  );
export type NewPost = z.output<typeof newPostSchema>;

const likeStateSchema = z.object({ liked: z.boolean(), likeCount: z.number() });
export type LikeState = z.infer<typeof likeStateSchema>;

const postSchema = likeStateSchema.extend({
  id: z.string(),
  authorId: z.string(),
  author: memberSummarySchema,
  scope: z.enum(['wall', 'tournament']),
  tournamentId: z.string().nullable(),
  text: z.string(),
  mediaType: mediaKindSchema,
  mediaKeys: z.array(z.string()),
  media: z.array(mediaSchema),
  poster: mediaSchema.nullable(),
  mentionIds: z.array(z.string()),
  mentions: z.array(mentionSchema),
  poll: pollSchema.nullable(),
  commentCount: z.number(),
  createdAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;

export const newCommentSchema = z.object({ text: createParagraphSchema(MAX_COMMENT_LENGTH) });

const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: memberSummarySchema,
  text: z.string(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

const feedQuerySchema = pageQuerySchema.extend({
  tournamentId: createFilterSchema(idSchema),
  /** Only posts by members of this class. */
  gradYear: createFilterSchema(gradYearQuerySchema),
});
export type FeedQuery = z.output<typeof feedQuerySchema>;

export const postEndpoints = {
  listPosts: {
    method: 'GET',
    path: '/posts',
    summary: "List the wall's posts, or a tournament's, newest first",
    query: feedQuerySchema,
    response: createPageSchema(postSchema),
  },
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post',
    body: newPostSchema,
    response: postSchema,
    successStatus: 201,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'Get a post',
    params: idParamsSchema,
    response: postSchema,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Delete one of the caller's posts",
    params: idParamsSchema,
  },
  likePost: {
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post',
    params: idParamsSchema,
    response: likeStateSchema,
  },
  unlikePost: {
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: "Remove the caller's like",
    params: idParamsSchema,
    response: likeStateSchema,
  },
  voteInPoll: {
    method: 'PUT',
    path: '/posts/:id/vote',
    summary: "Cast or change the caller's vote",
    params: idParamsSchema,
    body: z.object({ optionId: idSchema }),
    response: postSchema,
  },
  suggestMentions: {
    method: 'GET',
    path: '/mention-suggestions',
    summary: "List the caller's connections whose name matches q",
    query: z.object({ q: z.string().max(200).default('') }),
    response: z.object({ items: z.array(memberSummarySchema) }),
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "List a post's comments, oldest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  },
  createComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    params: idParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
    successStatus: 201,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Delete one of the caller's comments",
    params: idParamsSchema,
  },
} satisfies Endpoints;
