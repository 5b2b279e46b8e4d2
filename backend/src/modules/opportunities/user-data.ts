import type { ViewerContext } from '#context';

export async function exportUserData({ database, viewer }: ViewerContext) {
  return {
    opportunities: await database
      .selectFrom('opportunities')
      .selectAll()
      .where('authorId', '=', viewer.id)
      .orderBy('createdAt')
      .execute(),
  };
}
