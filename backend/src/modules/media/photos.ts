import { join } from 'node:path';

import {
  BYTES_PER_MEGABYTE,
  MAX_PHOTO_EDGE,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  type MediaSize,
  mediaSizeSchema,
} from '@reencuentro/contracts/media';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { ApiError } from '#http/api-error';
import type { Upload } from '#http/uploads';

import { convertHeicToJpeg } from './heic';
import type { ProcessedMedia } from './processed-media';

const MAX_EDGES: Record<MediaSize, number> = { thumbnail: 480, feed: 1080, full: MAX_PHOTO_EDGE };
const THUMBHASH_EDGE = 48;

// Each upload is decoded once, so libvips's cache would only hold memory and deleted files.
sharp.cache(false);

function limitEdge(image: Sharp, maxEdge: number): Sharp {
  return image.resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });
}

/** Produces upright sRGB JPEGs. They are encoded from raw pixels, so no metadata survives. */
export async function processPhoto({
  filePath,
  byteCount,
  workingDirectory,
}: Upload): Promise<ProcessedMedia> {
  if (byteCount > MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ApiError(
      'photo_too_large',
      `a photo must be at most ${MAX_PHOTO_MEGABYTES} MB, received ${byteCount} bytes`,
    );
  }
  const { width, height, format, icc } = await sharp(filePath, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'photo_too_large',
      `a photo must be at most ${MAX_PHOTO_MEGAPIXELS} megapixels, received ${width}x${height}`,
    );
  }

  const source = format === 'heif' ? await convertHeicToJpeg(filePath, icc) : filePath;
  const image = limitEdge(sharp(source, { autoOrient: true, failOn: 'truncated' }), MAX_PHOTO_EDGE)
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  // sharp processes a 16-bit image that has a profile in Display P3, and must be told to convert back.
  if (icc) image.withIccProfile('srgb', { attach: false });
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };

  const files = await Promise.all(
    mediaSizeSchema.options.map(async (size) => {
      const outputPath = join(workingDirectory, size);
      const output = await limitEdge(sharp(data, { raw }), MAX_EDGES[size])
        .jpeg({ quality: 84 })
        .toFile(outputPath);
      return { size, filePath: outputPath, byteCount: output.size };
    }),
  );
  const preview = await limitEdge(sharp(data, { raw }), THUMBHASH_EDGE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbhash = Buffer.from(
    rgbaToThumbHash(preview.info.width, preview.info.height, preview.data),
  ).toString('base64');
  return { kind: 'photo', width: raw.width, height: raw.height, thumbhash, files };
}
