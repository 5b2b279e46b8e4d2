import type { NewPhoto, Photo } from '@reencuentro/contracts/albums';
import type { Page } from '@reencuentro/contracts/common';

import { runInTransaction, type ViewerContext } from '#context';
import { createFieldError, requireFound } from '#http/api-error';
import { createResource } from '#http/idempotency';
import { fetchPage, type Keyset, mapPage } from '#http/pagination';
import { addMediaUrl, attachMedia, mediaColumns } from '#modules/media/service';
import { isNotHidden } from '#visibility/predicates';

import { getAlbum, lockAlbum, selectNextPosition } from './queries';

const albumOrder: Keyset<'position' | 'id'> = {
  direction: 'asc',
  columns: [
    { column: 'photos.position', field: 'position', type: 'integer' },
    { column: 'photos.id', field: 'id', type: 'uuid' },
  ],
};

function selectPhotos({ database }: ViewerContext) {
  return database
    .selectFrom('photos')
    .innerJoin('media', 'media.key', 'photos.key')
    .select(['photos.id', 'photos.albumId', 'photos.position', 'photos.caption', ...mediaColumns])
    .where(isNotHidden('photos'));
}

function convertToPhoto(context: ViewerContext, row: Omit<Photo, 'url'>): Photo {
  return { ...row, ...addMediaUrl(context, row) };
}

/** For administrators: it does not check that the album is published. */
async function getPhoto(context: ViewerContext, photoId: string): Promise<Photo> {
  const row = await selectPhotos(context).where('photos.id', '=', photoId).executeTakeFirst();
  return convertToPhoto(context, requireFound(row, 'photo', photoId));
}

export async function getCoverPhotoId(
  context: ViewerContext,
  albumId: string,
  coverKey: string,
): Promise<string> {
  const photo = await selectPhotos(context)
    .where('photos.albumId', '=', albumId)
    .where('photos.key', '=', coverKey)
    .executeTakeFirst();
  if (photo) return photo.id;
  throw createFieldError(
    'media_unavailable',
    'coverKey',
    `must be the key of a photo in album ${albumId}`,
  );
}

export async function listPhotos(
  context: ViewerContext,
  albumId: string,
  cursor?: string,
): Promise<Page<Photo>> {
  await getAlbum(context, albumId);
  const query = selectPhotos(context).where('photos.albumId', '=', albumId);
  return mapPage(await fetchPage(query, albumOrder, cursor), (row) => convertToPhoto(context, row));
}

/** Runs in the caller's transaction. */
export async function insertPhoto(
  context: ViewerContext,
  photo: NewPhoto & Pick<Photo, 'id' | 'albumId'>,
  fieldName: string,
): Promise<void> {
  await attachMedia(context, [photo.key], { targetId: photo.id, fieldName, belongsToSchool: true });
  await context.database
    .insertInto('photos')
    .values({
      ...photo,
      position: photo.position ?? selectNextPosition(photo.albumId),
      createdAt: context.clock.now(),
    })
    .execute();
}

export async function addPhoto(
  context: ViewerContext,
  albumId: string,
  photo: NewPhoto,
): Promise<Photo> {
  const photoId = await createResource(context, async (context, id) => {
    await lockAlbum(context, albumId);
    await insertPhoto(context, { ...photo, id, albumId }, 'key');
  });
  return getPhoto(context, photoId);
}

/** A `caption` of null removes it; undefined keeps it. */
export async function updateCaption(
  context: ViewerContext,
  photoId: string,
  caption: string | null | undefined,
): Promise<Photo> {
  const photo = await getPhoto(context, photoId);
  if (caption === undefined) return photo;
  await context.database.updateTable('photos').set({ caption }).where('id', '=', photoId).execute();
  return { ...photo, caption };
}

export function deletePhoto(context: ViewerContext, photoId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockAlbum(context, (await getPhoto(context, photoId)).albumId);
    await context.database.deleteFrom('photos').where('id', '=', photoId).execute();
  });
}
