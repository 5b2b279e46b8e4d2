import {
  type Album,
  type AlbumChanges,
  albumEndpoints,
  type NewAlbum,
  type Photo,
} from '@reencuentro/contracts/albums';

import { callApi } from '@/api/client';

import { defineEntityType, invalidateQueries, putEntity, removeEntity } from './cache';

export const albumEntity = defineEntityType<Album>('album');
export const photoEntity = defineEntityType<Photo>('photo');

function storeAlbum(album: Album): Album {
  putEntity(albumEntity, album);
  invalidateQueries(albumEndpoints.listAlbums, albumEndpoints.listAlbumYears);
  return album;
}

export async function createDraftAlbum(details: NewAlbum): Promise<Album> {
  return storeAlbum(
    await callApi(albumEndpoints.createAlbum, { body: { ...details, isDraft: true } }),
  );
}

export async function updateAlbum(id: string, body: AlbumChanges): Promise<void> {
  storeAlbum(await callApi(albumEndpoints.updateAlbum, { params: { id }, body }));
}

export async function publishAlbum(id: string): Promise<void> {
  storeAlbum(await callApi(albumEndpoints.publishAlbum, { params: { id } }));
}

export async function deleteAlbum(id: string): Promise<void> {
  await callApi(albumEndpoints.deleteAlbum, { params: { id } });
  removeEntity(albumEntity, id);
  invalidateQueries(albumEndpoints.listAlbumYears);
}

export async function saveCaption(id: string, body: { caption?: string | null }): Promise<void> {
  putEntity(photoEntity, await callApi(albumEndpoints.updatePhoto, { params: { id }, body }));
}

export async function deletePhoto(id: string): Promise<void> {
  await callApi(albumEndpoints.deletePhoto, { params: { id } });
  removeEntity(photoEntity, id);
  invalidateQueries(albumEndpoints.getAlbum);
}
