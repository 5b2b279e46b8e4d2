import { randomUUID } from 'node:crypto';

import type { Album, AlbumChanges, NewAlbum } from '@reencuentro/contracts/albums';
import { buildPath, linkPaths } from '@reencuentro/contracts/links';

import { runInTransaction, type ViewerContext } from '#context';
import { ApiError } from '#http/api-error';
import { deleteResource } from '#http/delete-resource';
import { createResource } from '#http/idempotency';
import { notifyEveryone } from '#modules/notifications/delivery';

import { getCoverPhotoId, insertPhoto } from './photos';
import { getAlbum, lockAlbum } from './queries';

/** Makes the album visible and sends one notification for all of its unannounced photos. */
async function announceAlbum(
  context: ViewerContext,
  { id, title, year, isDraft }: Album,
): Promise<void> {
  const { database } = context;
  await database.updateTable('albums').set({ isDraft: false }).where('id', '=', id).execute();
  await database
    .updateTable('photos')
    .set({ isAnnounced: true })
    .where('albumId', '=', id)
    .where('isAnnounced', '=', false)
    .execute();
  await notifyEveryone(context, {
    category: 'gallery',
    title: `${isDraft ? 'Nuevo álbum' : 'Fotos nuevas'}: ${title}`,
    body: `Mira estos recuerdos de ${year} en la galería.`,
    targetRoute: buildPath(linkPaths.album, { id }),
    targetIds: [id],
  });
}

export async function createAlbum(
  context: ViewerContext,
  { title, year, coverKey, isDraft }: NewAlbum,
): Promise<Album> {
  const albumId = await createResource(context, async (context, id) => {
    await context.database
      .insertInto('albums')
      .values({ id, title, year, isDraft: true, createdAt: context.clock.now() })
      .execute();
    if (coverKey)
      await insertPhoto(context, { id: randomUUID(), albumId: id, key: coverKey }, 'coverKey');
    if (!isDraft) await announceAlbum(context, await getAlbum(context, id));
  });
  return getAlbum(context, albumId);
}

export function publishAlbum(context: ViewerContext, albumId: string): Promise<Album> {
  return runInTransaction(context, async (context) => {
    await lockAlbum(context, albumId);
    const album = await getAlbum(context, albumId);
    if (album.photoCount === 0) throw new ApiError('album_empty', `album ${albumId} has no photos`);
    if (album.isDraft || album.hasUnannouncedPhotos) await announceAlbum(context, album);
    return getAlbum(context, albumId);
  });
}

export async function updateAlbum(
  context: ViewerContext,
  albumId: string,
  { coverKey, ...details }: AlbumChanges,
): Promise<Album> {
  const changes = {
    ...details,
    coverPhotoId: coverKey && (await getCoverPhotoId(context, albumId, coverKey)),
  };
  if (Object.values(changes).some((value) => value !== undefined)) {
    await context.database.updateTable('albums').set(changes).where('id', '=', albumId).execute();
  }
  return getAlbum(context, albumId);
}

export function deleteAlbum({ database }: ViewerContext, albumId: string): Promise<void> {
  return deleteResource(database, 'albums', albumId);
}
