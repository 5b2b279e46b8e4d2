import type { MediaKind } from '@reencuentro/contracts/media';
import type { Poll } from '@reencuentro/contracts/polls';
import type { Mention } from '@reencuentro/contracts/posts';
import { type Expression, type InferResult, sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { type Placeholders, prepareQuery } from '#adapters/database/prepared';
import { createChronologicalKeyset, preparePagedQuery } from '#http/pagination';
import type { MediaRow } from '#modules/media/service';
import { selectMemberSummary } from '#modules/members/summary';
import { isContentVisible } from '#visibility/predicates';

export type PostPlaceholders = Placeholders<{ viewerId: string; postId: string }>;

/** The content of `posts.attachments`. */
export interface Attachments {
  kind: MediaKind;
  items: MediaRow[];
  poster?: MediaRow;
}

export function selectVisiblePosts(database: Database, viewerId: Expression<string>) {
  return database
    .selectFrom('posts')
    .innerJoin('users as author', 'author.id', 'posts.authorId')
    .where(isContentVisible(viewerId, 'posts', 'author'));
}

function selectPosts(database: Database, viewerId: Expression<string>) {
  return selectVisiblePosts(database, viewerId).select([
    'posts.id',
    'posts.tournamentId',
    'posts.text',
    'posts.likeCount',
    'posts.commentCount',
    'posts.pollClosesAt',
    'posts.createdAt',
    selectMemberSummary('author').as('author'),
    sql<Attachments | null>`posts.attachments`.as('attachments'),
    // A scalar subquery: for EXISTS, PostgreSQL may load all of the viewer's likes into a hash.
    sql<
      true | null
    >`(select true from likes where post_id = posts.id and user_id = ${viewerId})`.as('liked'),
    sql<Mention[] | null>`case when posts.has_mentions then (
      select json_agg(json_build_object('userId', user_id, 'start', start_offset, 'end', end_offset) order by start_offset)
      from mentions where post_id = posts.id
    ) end`.as('mentions'),
    sql<Pick<
      Poll,
      'options' | 'votedOptionId'
    > | null>`case when posts.poll_closes_at is not null then json_build_object(
      'options', (
        select json_agg(json_build_object('id', id, 'label', label, 'voteCount', vote_count) order by position)
        from poll_options where post_id = posts.id
      ),
      'votedOptionId', (select option_id from poll_votes where post_id = posts.id and user_id = ${viewerId})
    ) end`.as('poll'),
  ]);
}

export type PostRow = InferResult<ReturnType<typeof selectPosts>>[number];

type FeedPlaceholders = Placeholders<{
  viewerId: string;
  tournamentId: string | null;
  gradYear: number | null;
}>;

function prepareFeedQuery(hasTournament: boolean, hasGradYear: boolean) {
  return preparePagedQuery(
    createChronologicalKeyset('posts', 'desc'),
    (database, { viewerId, tournamentId, gradYear }: FeedPlaceholders, limitToPage) => {
      let query = selectPosts(database, viewerId);
      query = hasTournament
        ? query.where('posts.tournamentId', '=', tournamentId)
        : query.where('posts.tournamentId', 'is', null);
      return limitToPage(hasGradYear ? query.where('posts.authorGradYear', '=', gradYear) : query);
    },
  );
}

/** One statement for each combination of filters, so that each is planned on its own index. */
export const feedQueries = {
  wall: { all: prepareFeedQuery(false, false), byClass: prepareFeedQuery(false, true) },
  tournament: { all: prepareFeedQuery(true, false), byClass: prepareFeedQuery(true, true) },
};

export const selectPost = prepareQuery((database, { viewerId, postId }: PostPlaceholders) =>
  selectPosts(database, viewerId).where('posts.id', '=', postId),
);

export const selectPostAuthor = prepareQuery((database, { viewerId, postId }: PostPlaceholders) =>
  selectVisiblePosts(database, viewerId).select('posts.authorId').where('posts.id', '=', postId),
);

type NewPostPlaceholders = Placeholders<
  Record<'id' | 'authorId' | 'text' | 'createdAt', string> &
    Record<'tournamentId' | 'attachments' | 'pollClosesAt', string | null> & {
      authorGradYear: number | null;
      hasMentions: boolean;
    }
>;

export const insertPost = prepareQuery((database, post: NewPostPlaceholders) =>
  database.insertInto('posts').values({
    id: post.id,
    authorId: post.authorId,
    authorGradYear: post.authorGradYear,
    tournamentId: post.tournamentId,
    text: post.text,
    attachments: post.attachments,
    hasMentions: post.hasMentions,
    pollClosesAt: post.pollClosesAt,
    createdAt: post.createdAt,
  }),
);

/** A write locks the post before its comments and votes, as the post's deletion does, to avoid a deadlock. */
export async function lockPost(transaction: Database, id: string): Promise<void> {
  await transaction
    .selectFrom('posts')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}
