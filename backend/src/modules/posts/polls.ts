import type { Poll } from '@reencuentro/contracts/polls';
import type { Post } from '@reencuentro/contracts/posts';

import { type AppContext, runInTransaction, type ViewerContext } from '#context';
import { ApiError, createFieldError, requireFound } from '#http/api-error';

import { lockPost, type PostRow } from './queries';

/** Withholds the results until the viewer has voted or the poll has closed. */
export function convertPoll({ clock }: AppContext, { poll, pollClosesAt }: PostRow): Poll | null {
  if (!poll || !pollClosesAt) return null;
  const isClosed = clock.now().getTime() >= Date.parse(pollClosesAt);
  const options =
    isClosed || poll.votedOptionId
      ? poll.options
      : poll.options.map((option) => ({ ...option, voteCount: null }));
  return { options, votedOptionId: poll.votedOptionId, closesAt: pollClosesAt, isClosed };
}

export async function savePollOptions(
  { database }: AppContext,
  postId: string,
  labels: string[],
): Promise<void> {
  await database
    .insertInto('pollOptions')
    .values(labels.map((label, position) => ({ postId, position, label })))
    .execute();
}

export async function saveVote(
  context: ViewerContext,
  post: Post,
  optionId: string,
): Promise<void> {
  const { options, isClosed, closesAt } = requireFound(post.poll, 'poll of post', post.id);
  if (isClosed) throw new ApiError('poll_closed', `the poll closed at ${closesAt}`);
  if (!options.some(({ id }) => id === optionId))
    throw createFieldError('invalid_input', 'optionId', 'must be an option of this poll');
  await runInTransaction(context, async ({ database, viewer }) => {
    await lockPost(database, post.id);
    await database
      .insertInto('pollVotes')
      .values({ postId: post.id, userId: viewer.id, optionId })
      .onConflict((conflict) => conflict.columns(['postId', 'userId']).doUpdateSet({ optionId }))
      .execute();
  });
}
