import { MAX_VIDEO_MEGABYTES, mediaEndpoints } from '@reencuentro/contracts/media';

import { implementEndpoints, type ServerModule } from '#http/routes';
import { receiveUpload } from '#http/uploads';

import { sendMedia } from './downloads';
import { deleteMediaFilesJob, expireUploadsJob } from './jobs';
import { assertValidSignature } from './signed-urls';
import { storeUpload } from './uploads';

const UPLOAD_LIMIT = { maxMegabytes: MAX_VIDEO_MEGABYTES, errorCode: 'payload_too_large' } as const;

export const mediaModule: ServerModule = {
  routes: implementEndpoints(mediaEndpoints, {
    uploadMedia: (context, request) =>
      receiveUpload(request, UPLOAD_LIMIT, (upload) => storeUpload(context, upload)),
    getMedia(context, { params: { key }, query }, reply) {
      assertValidSignature(context, key, query);
      return sendMedia(context, reply, { key, size: query.size, viewerId: query.viewer });
    },
  }),
  jobs: [deleteMediaFilesJob, expireUploadsJob],
};
