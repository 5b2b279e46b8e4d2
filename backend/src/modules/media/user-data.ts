import type { ViewerContext } from '#context';

import { signMediaUrl } from './signed-urls';

export async function exportUserData(context: ViewerContext) {
  const rows = await context.database
    .selectFrom('media')
    .select(['key', 'kind', 'targetId', 'width', 'height', 'hidden', 'createdAt'])
    .where('ownerId', '=', context.viewer.id)
    .where('byteCounts', 'is not', null)
    .orderBy('createdAt')
    .execute();
  return {
    media: rows.map((row) => ({ ...row, url: row.hidden ? null : signMediaUrl(context, row.key) })),
  };
}
