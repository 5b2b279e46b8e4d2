import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { isVideoTooLong, MAX_VIDEO_SECONDS } from '@reencuentro/contracts/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';

import { ApiError } from '#http/api-error';
import type { Upload } from '#http/uploads';

import type { ProcessedMedia } from './processed-media';

const WRITE_CHUNK_BYTES = 1024 * 1024;

/** Remuxes to a fast-start MP4 without re-encoding. Dropping the tags drops the location. */
export async function processVideo({
  filePath,
  workingDirectory,
}: Upload): Promise<ProcessedMedia> {
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF] });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack) throw new Error('no video track');
    const durationSeconds = await input.computeDuration();
    if (isVideoTooLong(durationSeconds)) {
      throw new ApiError(
        'video_too_long',
        `a video must last at most ${MAX_VIDEO_SECONDS} s, received ${durationSeconds.toFixed(1)} s`,
      );
    }

    const outputPath = join(workingDirectory, 'full');
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat({ fastStart: 'reserve' }),
        target: new FilePathTarget(outputPath, { chunkSize: WRITE_CHUNK_BYTES }),
      }),
      tracks: 'primary',
      copy: { mode: 'forced' },
      tags: {},
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.includes(videoTrack)) throw new Error('unsupported video codec');
    await conversion.execute();
    return {
      kind: 'video',
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      thumbhash: null,
      files: [{ size: 'full', filePath: outputPath, byteCount: (await stat(outputPath)).size }],
    };
  } finally {
    input.dispose();
  }
}
