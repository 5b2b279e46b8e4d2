import { z } from 'zod';

import {
  createFilterSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoints } from './endpoint';
import { mediaSchema } from './media';
import { createLineSchema, createOptionalLineSchema } from './text';

export const MAX_CAPTION_LENGTH = 200;

export const albumErrorStatuses = {
  album_empty: 409,
} as const;

const albumYearSchema = z.int().min(1800).max(2199);

export const albumDetailsSchema = z.object({ title: createLineSchema(120), year: albumYearSchema });

const newAlbumSchema = albumDetailsSchema.extend({
  /** An upload, which becomes the album's first photo. */
  coverKey: idSchema.nullish(),
  /** A draft is for administrators only until it is published. */
  isDraft: z.boolean().optional(),
});
export type NewAlbum = z.output<typeof newAlbumSchema>;

const albumChangesSchema = albumDetailsSchema.partial().extend({
  /** The key of one of the album's photos; null selects the first. */
  coverKey: idSchema.nullish(),
});
export type AlbumChanges = z.output<typeof albumChangesSchema>;

const albumSchema = z.object({
  id: z.string(),
  title: z.string(),
  year: z.number(),
  coverKey: z.string().nullable(),
  cover: mediaSchema.nullable(),
  photoCount: z.number(),
  /** The `position` that follows every photo of the album. */
  nextPosition: z.number(),
  isDraft: z.boolean(),
  /** Photos were added after members were last notified. */
  hasUnannouncedPhotos: z.boolean(),
  createdAt: timestampSchema,
});
export type Album = z.infer<typeof albumSchema>;

export const captionSchema = z.object({ caption: createOptionalLineSchema(MAX_CAPTION_LENGTH) });

const newPhotoSchema = captionSchema.extend({
  key: idSchema,
  /** Keeps a selection's order when its uploads finish out of order. Defaults to the end. */
  position: z.int().min(0).max(1_000_000_000).optional(),
});
export type NewPhoto = z.output<typeof newPhotoSchema>;

const photoSchema = mediaSchema.extend({
  id: z.string(),
  albumId: z.string(),
  caption: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

const adminOperation = { access: 'admin', params: idParamsSchema } as const;

export const albumEndpoints = {
  listAlbums: {
    method: 'GET',
    path: '/albums',
    summary: 'List albums, latest year first',
    query: pageQuerySchema.extend({
      year: createFilterSchema(z.coerce.number<number>().pipe(albumYearSchema)),
    }),
    response: createPageSchema(albumSchema),
  },
  listAlbumYears: {
    method: 'GET',
    path: '/albums/years',
    summary: 'List the years that have albums, latest first',
    response: z.object({ years: z.array(z.number()) }),
  },
  createAlbum: {
    method: 'POST',
    path: '/albums',
    summary: 'Create an album and, unless it is a draft, notify every member',
    access: 'admin',
    body: newAlbumSchema,
    response: albumSchema,
    successStatus: 201,
  },
  getAlbum: {
    method: 'GET',
    path: '/albums/:id',
    summary: 'Get an album',
    params: idParamsSchema,
    response: albumSchema,
  },
  updateAlbum: {
    ...adminOperation,
    method: 'PATCH',
    path: '/albums/:id',
    summary: "Change an album's title, year or cover",
    body: albumChangesSchema,
    response: albumSchema,
  },
  publishAlbum: {
    ...adminOperation,
    method: 'POST',
    path: '/albums/:id/publish',
    summary: 'Publish a draft, or announce the photos added since; a repeat notifies nobody',
    response: albumSchema,
  },
  deleteAlbum: {
    ...adminOperation,
    method: 'DELETE',
    path: '/albums/:id',
    summary: 'Delete an album with its photos',
  },
  listPhotos: {
    method: 'GET',
    path: '/albums/:id/photos',
    summary: "List an album's photos in order",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(photoSchema),
  },
  addPhoto: {
    ...adminOperation,
    method: 'POST',
    path: '/albums/:id/photos',
    summary: 'Add an upload to an album',
    body: newPhotoSchema,
    response: photoSchema,
    successStatus: 201,
  },
  updatePhoto: {
    ...adminOperation,
    method: 'PATCH',
    path: '/photos/:id',
    summary: "Change a photo's caption",
    body: captionSchema,
    response: photoSchema,
  },
  deletePhoto: {
    ...adminOperation,
    method: 'DELETE',
    path: '/photos/:id',
    summary: 'Delete a photo',
  },
} satisfies Endpoints;
