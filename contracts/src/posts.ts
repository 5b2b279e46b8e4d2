import { z } from 'zod';

import { createPageSchema, idParamsSchema, pageQuerySchema, timestampSchema } from './common';
import type { Endpoints } from './endpoint';
import { createParagraphSchema } from './text';
import { memberSummarySchema } from './users';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;

export const newPostSchema = z.object({ text: createParagraphSchema(MAX_POST_LENGTH) });
export type NewPost = z.output<typeof newPostSchema>;

const likeStateSchema = z.object({ liked: z.boolean(), likeCount: z.number() });
export type LikeState = z.infer<typeof likeStateSchema>;

const postSchema = likeStateSchema.extend({
  id: z.string(),
  authorId: z.string(),
  author: memberSummarySchema,
  text: z.string(),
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

export const postEndpoints = {
  listPosts: {
    method: 'GET',
    path: '/posts',
    summary: 'List posts, newest first',
    query: pageQuerySchema,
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
