import type { Album, NewAlbum, Photo } from '@reencuentro/contracts/albums';

import type { ApiClient } from './api-client';
import { uploadMedia } from './media';

/** An album whose photos have the captions `Recuerdo 1`, `Recuerdo 2` and so on. */
export async function createTestAlbum(
  admin: ApiClient,
  photoCount: number,
  fields: Partial<NewAlbum> = {},
): Promise<{ albumPath: string; photos: Photo[] }> {
  const album: Album = await admin.call('POST', '/albums', {
    title: 'Reencuentro de 2005',
    year: 2025,
    ...fields,
  });
  const albumPath = `/albums/${album.id}`;
  const photos = await Promise.all(
    Array.from({ length: photoCount }, async (_value, position): Promise<Photo> => {
      const { key } = await uploadMedia(admin);
      return admin.call('POST', `${albumPath}/photos`, {
        key,
        position,
        caption: `Recuerdo ${position + 1}`,
      });
    }),
  );
  return { albumPath, photos };
}
