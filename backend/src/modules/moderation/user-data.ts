import type { ViewerContext } from '#context';

/** Reports about the member and blocks against them are other members' private data. */
export async function exportUserData({ database, viewer }: ViewerContext) {
  return {
    reports: await database
      .selectFrom('reports')
      .innerJoin('moderationCases', 'moderationCases.id', 'reports.targetId')
      .select(['targetType', 'targetId', 'reason', 'createdAt'])
      .where('reporterId', '=', viewer.id)
      .execute(),
    blocks: await database
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(['blockedId as memberId', 'fullName', 'blocks.createdAt'])
      .where('blockerId', '=', viewer.id)
      .execute(),
  };
}
