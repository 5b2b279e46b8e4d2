// Runs on the phone photos and videos in MEDIA_SAMPLES_DIRECTORY, which SOURCES.tsv there describes.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createFileForm, downloadMedia } from '@reencuentro/dev/testing/media';
import { test } from '@reencuentro/dev/testing/vitest';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import Papa from 'papaparse';
import sharp from 'sharp';
import { expect } from 'vitest';

const samplesDirectory = process.env.MEDIA_SAMPLES_DIRECTORY;

async function expectCleanVideo(contents, sample) {
  const input = new Input({ source: new BufferSource(contents), formats: ALL_FORMATS });
  const track = await input.getPrimaryVideoTrack();
  expect(
    (await track.getDisplayWidth()) / (await track.getDisplayHeight()),
    sample.file,
  ).toBeCloseTo(sample.display_width / sample.display_height);
  expect(await input.getPrimaryAudioTrack(), sample.file).not.toBeNull();
  // ISO 6709, the notation of a video's location.
  expect(/[+-]\d\d\.\d{3,}[+-]\d{2,3}\.\d{3,}/.test(contents.toString('latin1')), sample.file).toBe(
    false,
  );
}

test.runIf(samplesDirectory)(
  'each sample is stored upright and without metadata, or refused for its size',
  async ({ server }) => {
    const member = await createApprovedMember(server);
    const { data: samples } = Papa.parse(
      readFileSync(join(samplesDirectory, 'SOURCES.tsv'), 'utf8'),
      {
        header: true,
        delimiter: '\t',
        dynamicTyping: true,
        skipEmptyLines: true,
      },
    );
    expect(samples.length).toBeGreaterThan(0);

    for (const sample of samples) {
      const { status, body } = await member.request(
        'POST',
        '/media',
        createFileForm(readFileSync(join(samplesDirectory, sample.file))),
      );
      const isOversized = sample.display_width * sample.display_height > 64e6;
      expect(status, `${sample.file}: ${body.message}`).toBe(isOversized ? 413 : 201);
      if (isOversized) continue;

      expect(body.width / body.height, sample.file).toBeCloseTo(
        sample.display_width / sample.display_height,
      );
      const contents = await downloadMedia(body.url);
      if (sample.duration_seconds) {
        await expectCleanVideo(contents, sample);
      } else {
        const { width, height, space, exif, xmp } = await sharp(contents).metadata();
        expect(Math.max(width, height), sample.file).toBe(
          Math.min(2048, Math.max(sample.display_width, sample.display_height)),
        );
        expect({ space, exif, xmp }, sample.file).toEqual({ space: 'srgb' });
      }
    }
  },
);
