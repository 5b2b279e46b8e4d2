import { buildPath, linkPaths } from '@reencuentro/contracts/links';

import type { ViewerContext } from '#context';
import { requireFound } from '#http/api-error';
import { isNotHidden } from '#visibility/predicates';

import { getAlbum, lockAlbum } from './queries';

function selectAlbumId({ database }: ViewerContext, photoId: string) {
  return database.selectFrom('photos').select('albumId').where('id', '=', photoId);
}

export const reportablePhotos = {
  async assertVisible(context: ViewerContext, id: string) {
    const row = await selectAlbumId(context, id).where(isNotHidden('photos')).executeTakeFirst();
    await getAlbum(context, requireFound(row, 'photo', id).albumId);
  },

  async listForReview({ database }: ViewerContext, ids: string[]) {
    const rows = await database
      .selectFrom('photos')
      .innerJoin('albums', 'albums.id', 'photos.albumId')
      .select(['photos.id', 'albumId', 'albums.title', 'caption as text'])
      .where('photos.id', 'in', ids)
      .execute();
    return rows.map(({ albumId, ...row }) => ({
      ...row,
      targetRoute: `${buildPath(linkPaths.album, { id: albumId })}/photos/${row.id}`,
    }));
  },

  async setContentHidden(context: ViewerContext, id: string, hidden: boolean) {
    const row = await selectAlbumId(context, id).executeTakeFirst();
    await lockAlbum(context, requireFound(row, 'photo', id).albumId);
    return context.database
      .updateTable('photos')
      .set({ hidden })
      .where('id', '=', id)
      .executeTakeFirst();
  },
};
