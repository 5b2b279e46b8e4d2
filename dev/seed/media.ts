import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ViewerContext } from '@reencuentro/backend/context';
import { storeUpload } from '@reencuentro/backend/modules/media/uploads';
import sharp from 'sharp';

import { type SceneName, scenes } from './illustrations/scenes';

export function renderIllustration(sceneName: SceneName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${scenes[sceneName]()}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

/** Stores a file as an upload of the context's viewer and returns its key. */
export async function seedUpload(context: ViewerContext, contents: Buffer): Promise<string> {
  const workingDirectory = await mkdtemp(join(tmpdir(), 'reencuentro-seed-'));
  try {
    const filePath = join(workingDirectory, 'upload');
    await writeFile(filePath, contents);
    return (await storeUpload(context, { filePath, workingDirectory, byteCount: contents.length }))
      .key;
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}

export async function seedIllustration(
  context: ViewerContext,
  sceneName: SceneName,
): Promise<string> {
  return seedUpload(context, await renderIllustration(sceneName));
}
