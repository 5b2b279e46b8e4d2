import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { MAX_PHOTO_EDGE } from '@reencuentro/contracts/media';
import type decodeHeic from 'heic-decode';
import { Piscina } from 'piscina';
import sharp from 'sharp';

// heic-decode blocks for seconds, so it runs in a thread that exits, freeing its memory, when idle.
const decoderPool = new Piscina<{ buffer: Uint8Array }, Awaited<ReturnType<typeof decodeHeic>>>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5000,
});

const MAX_ICC_SEGMENT_BYTES = 65_519;

// sharp cannot assign a profile to raw pixels, so the profile goes into JPEG APP2 segments.
function embedIccProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const segmentCount = Math.ceil(profile.length / MAX_ICC_SEGMENT_BYTES);
  const segments = Array.from({ length: segmentCount }, (_value, index) => {
    const chunk = profile.subarray(
      index * MAX_ICC_SEGMENT_BYTES,
      (index + 1) * MAX_ICC_SEGMENT_BYTES,
    );
    const header = Buffer.from([
      0xff,
      0xe2,
      0,
      0,
      ...Buffer.from('ICC_PROFILE\0'),
      index + 1,
      segmentCount,
    ]);
    header.writeUInt16BE(header.length - 2 + chunk.length, 2);
    return Buffer.concat([header, chunk]);
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
}

/** An upright, nearly lossless JPEG of a HEIC file, which sharp cannot decode itself. */
export async function convertHeicToJpeg(
  filePath: string,
  iccProfile: Buffer | undefined,
): Promise<Buffer> {
  const { width, height, data } = await decoderPool.run({ buffer: await readFile(filePath) });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return iccProfile ? embedIccProfile(jpeg, iccProfile) : jpeg;
}
