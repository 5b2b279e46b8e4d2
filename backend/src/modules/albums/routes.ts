import { albumEndpoints } from '@reencuentro/contracts/albums';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { addPhoto, deletePhoto, listPhotos, updateCaption } from './photos';
import { getAlbum, listAlbums, listAlbumYears } from './queries';
import { createAlbum, deleteAlbum, publishAlbum, updateAlbum } from './service';

export const albumsModule: ServerModule = {
  routes: implementEndpoints(albumEndpoints, {
    listAlbums: (context, { query }) => listAlbums(context, query),
    listAlbumYears: (context) => listAlbumYears(context),
    createAlbum: (context, { body }) => createAlbum(context, body),
    getAlbum: (context, { params }) => getAlbum(context, params.id),
    updateAlbum: (context, { params, body }) => updateAlbum(context, params.id, body),
    publishAlbum: (context, { params }) => publishAlbum(context, params.id),
    deleteAlbum: (context, { params }) => deleteAlbum(context, params.id),
    listPhotos: (context, { params, query }) => listPhotos(context, params.id, query.cursor),
    addPhoto: (context, { params, body }) => addPhoto(context, params.id, body),
    updatePhoto: (context, { params, body }) => updateCaption(context, params.id, body.caption),
    deletePhoto: (context, { params }) => deletePhoto(context, params.id),
  }),
};
