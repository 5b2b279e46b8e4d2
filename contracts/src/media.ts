import { z } from 'zod';

import { idSchema } from './common';
import type { Endpoints } from './endpoint';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_MEGAPIXELS = 64;
export const MAX_PHOTO_EDGE = 2048;
export const MAX_VIDEO_MEGABYTES = 100;
export const MAX_VIDEO_SECONDS = 60;

export const mediaErrorStatuses = {
  media_unavailable: 400,
  video_too_long: 400,
  photo_too_large: 413,
  video_too_large: 413,
  unreadable_media: 415,
} as const;

/** Rounds as a phone does, which shows a recording of 60.2 s as 1:00. */
export function isVideoTooLong(durationSeconds: number): boolean {
  return Math.round(durationSeconds) > MAX_VIDEO_SECONDS;
}

export const mediaSizeSchema = z.enum(['thumbnail', 'feed', 'full']);
export type MediaSize = z.infer<typeof mediaSizeSchema>;

export const mediaKindSchema = z.enum(['photo', 'video']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaSchema = z.object({
  key: z.string(),
  /** Signed for the viewer. For a photo, append `&size=thumbnail` or `&size=feed` for a smaller copy. */
  url: z.string(),
  /** As displayed, after rotation. */
  width: z.number(),
  height: z.number(),
  /** A base64 placeholder; null for a video. */
  thumbhash: z.string().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a JPEG, PNG or HEIC photo, or an MP4 or MOV video',
    isUpload: true,
    response: mediaSchema,
    successStatus: 201,
  },
  getMedia: {
    method: 'GET',
    path: '/media/:key',
    summary: 'Download a file by its signed URL; supports byte ranges',
    access: 'public',
    params: z.object({ key: idSchema }),
    query: z.object({
      viewer: z.string().default(''),
      expires: z.string().default(''),
      signature: z.string().default(''),
      size: mediaSizeSchema.default('full'),
    }),
    contentType: 'application/octet-stream',
  },
} satisfies Endpoints;
