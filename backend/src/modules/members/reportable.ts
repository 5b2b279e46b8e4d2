import { buildPath, linkPaths } from '@reencuentro/contracts/links';

import type { ViewerContext } from '#context';

import { assertMemberVisible } from './profiles';

const DETAIL_FIELDS = [
  'nickname',
  'nameAtSchool',
  'jobTitle',
  'company',
  'career',
  'city',
] as const;

export const reportableProfiles = {
  assertVisible: assertMemberVisible,

  async listForReview({ database }: ViewerContext, ids: string[]) {
    const rows = await database
      .selectFrom('users')
      .select(['id', 'bio', ...DETAIL_FIELDS])
      .where('id', 'in', ids)
      .execute();
    return rows.map((row) => ({
      id: row.id,
      authorId: row.id,
      text: row.bio,
      details: DETAIL_FIELDS.flatMap((field) => row[field] ?? []),
      targetRoute: buildPath(linkPaths.member, row),
    }));
  },
};
