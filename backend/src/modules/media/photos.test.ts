import { readAsset } from '@reencuentro/dev/assets/index';
import { createApprovedMember } from '@reencuentro/dev/testing/accounts';
import {
  createFileForm,
  createJpeg,
  downloadMedia,
  listStoredFiles,
  uploadMedia,
} from '@reencuentro/dev/testing/media';
import { test } from '@reencuentro/dev/testing/vitest';
import sharp from 'sharp';
import { expect } from 'vitest';

function createImage(width, height, background, channels = 3) {
  return sharp({ create: { width, height, channels, background } });
}

async function storePhoto(server, contents) {
  const media = await uploadMedia(await createApprovedMember(server), await contents);
  return { ...media, contents: await downloadMedia(media.url) };
}

async function expectPixel(contents, left, top, expectedColor, tolerance = 6) {
  const color = await sharp(contents).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  const distance = Math.max(...expectedColor.map((value, index) => Math.abs(value - color[index])));
  expect(distance, `pixel is ${[...color]}`).toBeLessThanOrEqual(tolerance);
}

test('a photo is stored in three sizes with a thumbhash and without its location', async ({
  server,
}) => {
  const original = createImage(4000, 2000, 'teal').withExif({
    IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 26/1 56/1' },
  });
  const photo = await storePhoto(server, original.jpeg().toBuffer());
  expect(photo).toMatchObject({ width: 2048, height: 1024, thumbhash: expect.any(String) });

  for (const [size, expectedWidth] of Object.entries({ thumbnail: 480, feed: 1080, full: 2048 })) {
    const { width, exif } = await sharp(
      await downloadMedia(`${photo.url}&size=${size}`),
    ).metadata();
    expect({ width, exif }).toEqual({ width: expectedWidth });
  }
});

test.for([
  { orientation: 2, width: 96, redPixel: [90, 5] },
  { orientation: 3, width: 96, redPixel: [90, 58] },
  { orientation: 6, width: 64, redPixel: [58, 5] },
  { orientation: 8, width: 64, redPixel: [5, 90] },
])(
  'EXIF orientation $orientation is applied to the pixels',
  async ({ orientation, width, redPixel }, { server }) => {
    const redCorner = { input: await createJpeg(32, 32, 'red'), left: 0, top: 0 };
    const photo = await storePhoto(
      server,
      createImage(96, 64, 'blue')
        .composite([redCorner])
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer(),
    );
    expect(photo.width).toBe(width);
    await expectPixel(photo.contents, ...redPixel, [255, 0, 0]);
  },
);

test.for([
  ['transparent PNG', () => createImage(16, 16, '#0000', 4).png(), [255, 255, 255]],
  ['Display P3 PNG', () => createImage(16, 16, 'red').withIccProfile('p3').png(), [255, 0, 0]],
  ['16-bit PNG', () => createImage(16, 16, '#c83c3c').toColourspace('rgb16').png(), [200, 60, 60]],
  [
    'greyscale JPEG',
    () => createImage(16, 16, '#808080').toColourspace('b-w').jpeg(),
    [128, 128, 128],
  ],
  [
    '16-bit Display P3 PNG',
    () => createImage(16, 16, '#c83c3c').toColourspace('rgb16').withIccProfile('p3').png(),
    [200, 60, 60],
  ],
])('a %s keeps its colours', async ([, createOriginal, expectedColor], { server }) => {
  const { contents } = await storePhoto(server, createOriginal().toBuffer());
  await expectPixel(contents, 8, 8, expectedColor);
});

test('a CMYK JPEG is converted to sRGB', async ({ server }) => {
  const original = createImage(16, 16, '#b08060').withIccProfile('cmyk').jpeg().toBuffer();
  // The round trip through a print profile is lossy.
  await expectPixel((await storePhoto(server, original)).contents, 8, 8, [176, 128, 96], 16);
});

test('a Display P3 HEIC is converted to sRGB', async ({ server }) => {
  const photo = await storePhoto(server, readAsset('display-p3.heic'));
  expect(photo).toMatchObject({ width: 64, height: 96 });
  await expectPixel(photo.contents, 32, 10, [217, 42, 52]);
});

test.for([
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415],
  ['a GIF', () => createImage(8, 8, 'red').gif().toBuffer(), 415],
  ['an empty file', () => '', 415],
  ['a truncated JPEG', async () => (await readAsset('goal-poster.jpg')).subarray(0, 9000), 415],
  ['a truncated HEIC', async () => (await readAsset('display-p3.heic')).subarray(0, 200), 415],
  ['a truncated video', async () => (await readAsset('goal.mp4')).subarray(0, 50_000), 415],
  [
    'a photo over 10 MB',
    async () => Buffer.concat([await createJpeg(), Buffer.alloc(10 * 1024 * 1024)]),
    413,
  ],
  ['a photo over 64 megapixels', () => createJpeg(8001, 8000), 413],
  ['a 75 s video', () => readAsset('plain-75s.mp4'), 400],
])(
  '%s is refused and leaves nothing behind',
  async ([, createContents, expectedStatus], { server }) => {
    const member = await createApprovedMember(server);
    const filesBefore = await listStoredFiles(server);
    const response = await member.request(
      'POST',
      '/media',
      createFileForm(await createContents(), 'foto.jpg'),
    );

    expect(response.status).toBe(expectedStatus);
    expect(await listStoredFiles(server)).toEqual(filesBefore);
    expect(
      await server.database
        .selectFrom('media')
        .selectAll()
        .where('ownerId', '=', member.id)
        .execute(),
    ).toEqual([]);
  },
);
