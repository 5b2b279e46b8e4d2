import { randomUUID } from 'node:crypto';

import type { Media } from '@reencuentro/contracts/media';
import { fileTypeFromFile } from 'file-type';
import limitConcurrency from 'p-limit';

import { enqueueJob } from '#adapters/job-queue';
import type { ViewerContext } from '#context';
import { ApiError, requireFound } from '#http/api-error';
import { createResource } from '#http/idempotency';
import type { Upload } from '#http/uploads';

import { deleteMediaFilesJob } from './jobs';
import type { ProcessedMedia } from './processed-media';
import { addMediaUrl, mediaColumns, type MediaRow } from './service';
import { getObjectName, throwStorageError } from './storage';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/heic', 'image/heif'];
const VIDEO_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];

const runWithDecoderSlot = limitConcurrency(2);

// The decoders load on first use, which keeps them out of start-up time and idle memory.
async function processUpload(upload: Upload): Promise<ProcessedMedia> {
  try {
    const { mime = 'unknown' } = (await fileTypeFromFile(upload.filePath)) ?? {};
    if (PHOTO_TYPES.includes(mime)) return await (await import('./photos')).processPhoto(upload);
    if (VIDEO_TYPES.includes(mime)) return await (await import('./videos')).processVideo(upload);
    throw new Error(`content type is ${mime}`);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const { syscall, message } = error as NodeJS.ErrnoException;
    if (syscall) throwStorageError(error);
    const reason = message.replaceAll(upload.workingDirectory, '');
    throw new ApiError(
      'unreadable_media',
      `file must be an intact JPEG, PNG, HEIC, MP4 or MOV: ${reason}`,
    );
  }
}

/** Checks, converts and stores an upload. It expires unless its uploader attaches it. */
export async function storeUpload(context: ViewerContext, upload: Upload): Promise<Media> {
  const { database, mediaStorage, viewer, clock } = context;
  const { files, ...properties } = await runWithDecoderSlot(() => processUpload(upload));
  const newKey = randomUUID();
  // The row precedes the files, so that expiry also finds the files of an interrupted upload.
  await database
    .insertInto('media')
    .values({ key: newKey, ownerId: viewer.id, createdAt: clock.now(), ...properties })
    .execute();

  let row: MediaRow | undefined;
  try {
    for (const { size, filePath } of files) {
      await mediaStorage
        .writeObject(getObjectName(newKey, size), filePath)
        .catch(throwStorageError);
    }
    const byteCounts = Object.fromEntries(files.map(({ size, byteCount }) => [size, byteCount]));
    const key = await createResource(
      context,
      (context) =>
        context.database
          .updateTable('media')
          .set({ byteCounts })
          .where('key', '=', newKey)
          .execute(),
      newKey,
    );
    row = await database
      .selectFrom('media')
      .select(mediaColumns)
      .where('key', '=', key)
      .executeTakeFirst();
  } finally {
    // Storage failed, an earlier request had the same Idempotency-Key, or the account was deleted,
    // in which case the row's own clean-up may have run before the files were written.
    if (row?.key !== newKey) {
      await database.deleteFrom('media').where('key', '=', newKey).execute();
      await enqueueJob(context, deleteMediaFilesJob, { key: newKey });
    }
  }
  return addMediaUrl(context, requireFound(row, 'media', newKey));
}
