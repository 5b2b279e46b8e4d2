import { fakerES as faker } from '@faker-js/faker';
import type { ViewerContext } from '@reencuentro/backend/context';
import { createComment } from '@reencuentro/backend/modules/posts/comments';
import { setPostLiked } from '@reencuentro/backend/modules/posts/likes';
import { saveVote } from '@reencuentro/backend/modules/posts/polls';
import { createPost } from '@reencuentro/backend/modules/posts/service';

import { impersonateUser, type SeedContext } from './context';
import { seedIllustration, seedUpload } from './media';
import { type SeedPost, TOURNAMENT_POSTS, WALL_POSTS } from './post-content';
import { readAsset } from '../assets/index';

async function uploadPostMedia(context: ViewerContext, { scenes = [], hasVideo }: SeedPost) {
  if (hasVideo) {
    return {
      mediaKeys: [await seedUpload(context, await readAsset('goal.mp4'))],
      posterKey: await seedUpload(context, await readAsset('goal-poster.jpg')),
    };
  }
  const mediaKeys = [];
  for (const scene of scenes) mediaKeys.push(await seedIllustration(context, scene));
  return { mediaKeys };
}

async function seedPost(
  seed: SeedContext,
  content: SeedPost,
  index: number,
  tournamentId?: string,
) {
  const { context, admin, testMember, members, connections } = seed;
  const hoursAgo = 2 + index * 19;
  const author = impersonateUser(
    context,
    content.isOfficial ? admin : (connections[index] ?? admin),
    hoursAgo,
  );
  const mentionLabel = `@${testMember.fullName}`;
  const start = content.text.indexOf('{mention}');
  const post = await createPost(author, {
    text: content.text.replace('{mention}', mentionLabel),
    mentions: start < 0 ? [] : [{ userId: testMember.id, start, end: start + mentionLabel.length }],
    poll: content.pollOptions && { options: content.pollOptions, durationDays: 5 },
    tournamentId,
    ...(await uploadPostMedia(author, content)),
  });

  for (const member of faker.helpers.arrayElements(members, { min: 8, max: 50 })) {
    const reader = impersonateUser(context, member);
    await setPostLiked(reader, post.id, true);
    if (post.poll) await saveVote(reader, post, faker.helpers.arrayElement(post.poll.options).id);
  }
  for (const comment of content.comments ?? []) {
    await createComment(
      impersonateUser(context, faker.helpers.arrayElement(members), hoursAgo - 1),
      post.id,
      comment,
    );
  }
}

export async function seedPosts(seed: SeedContext): Promise<void> {
  for (const [index, content] of WALL_POSTS.entries()) await seedPost(seed, content, index);
  const tournament = await seed.context.database
    .selectFrom('tournaments')
    .select('id')
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  for (const [index, content] of TOURNAMENT_POSTS.entries())
    await seedPost(seed, content, index, tournament.id);
}
