import { buildPath, linkPaths } from '@reencuentro/contracts/links';

import type { ViewerContext } from '#context';

import { getOpportunity } from './queries';

export const reportableOpportunities = {
  assertVisible: getOpportunity,

  async listForReview({ database }: ViewerContext, ids: string[]) {
    const rows = await database
      .selectFrom('opportunities')
      .select(['id', 'authorId', 'title', 'description as text', 'organization', 'city', 'contact'])
      .where('id', 'in', ids)
      .execute();
    return rows.map(({ organization, city, contact, ...row }) => ({
      ...row,
      details: [organization, city, contact],
      targetRoute: buildPath(linkPaths.opportunity, row),
    }));
  },

  setContentHidden: ({ database }: ViewerContext, id: string, hidden: boolean) =>
    database.updateTable('opportunities').set({ hidden }).where('id', '=', id).executeTakeFirst(),
};
