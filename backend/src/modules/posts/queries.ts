import { type Expression, sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { type Placeholders, prepareQuery } from '#adapters/database/prepared';
import { createChronologicalKeyset, preparePagedQuery } from '#http/pagination';
import { selectMemberSummary } from '#modules/members/summary';
import { isContentVisible } from '#visibility/predicates';

export type PostPlaceholders = Placeholders<{ viewerId: string; postId: string }>;

export function selectVisiblePosts(database: Database, viewerId: Expression<string>) {
  return database
    .selectFrom('posts')
    .innerJoin('users as author', 'author.id', 'posts.authorId')
    .where(isContentVisible(viewerId, 'posts', 'author'));
}

function selectPosts(database: Database, viewerId: Expression<string>) {
  return selectVisiblePosts(database, viewerId).select([
    'posts.id',
    'posts.authorId',
    'posts.text',
    'posts.likeCount',
    'posts.commentCount',
    'posts.createdAt',
    selectMemberSummary('author').as('author'),
    sql<boolean>`exists (select from likes where post_id = posts.id and user_id = ${viewerId})`.as(
      'liked',
    ),
  ]);
}

export const selectWallPage = preparePagedQuery(
  createChronologicalKeyset('posts', 'desc'),
  (database, { viewerId }: Placeholders<{ viewerId: string }>, limitToPage) =>
    limitToPage(selectPosts(database, viewerId).where('posts.tournamentId', 'is', null)),
);

export const selectPost = prepareQuery((database, { viewerId, postId }: PostPlaceholders) =>
  selectPosts(database, viewerId).where('posts.id', '=', postId),
);

export const selectPostAuthor = prepareQuery((database, { viewerId, postId }: PostPlaceholders) =>
  selectVisiblePosts(database, viewerId).select('posts.authorId').where('posts.id', '=', postId),
);
