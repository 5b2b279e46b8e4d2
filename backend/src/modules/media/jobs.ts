import { mediaSizeSchema } from '@reencuentro/contracts/media';
import { subHours } from 'date-fns/subHours';

import type { Job } from '#adapters/job-queue';
import { deleteAbandonedUploads } from '#http/uploads';

import { getObjectName } from './storage';

const UNATTACHED_LIFETIME_HOURS = 24;

/** Enqueued by the trigger on the `media` table. */
export const deleteMediaFilesJob: Job<{ key: string }> = {
  name: 'delete_media_files',
  async run({ mediaStorage }, { key }) {
    await Promise.all(
      mediaSizeSchema.options.map((size) => mediaStorage.deleteObject(getObjectName(key, size))),
    );
  },
};

export const expireUploadsJob: Job = {
  name: 'expire_uploads',
  schedule: '41 * * * *',
  async run({ database, clock }) {
    const cutoff = subHours(clock.now(), UNATTACHED_LIFETIME_HOURS).toISOString();
    await database
      .deleteFrom('media')
      .where('targetId', 'is', null)
      .where('createdAt', '<', cutoff)
      .execute();
    await deleteAbandonedUploads();
  },
};
