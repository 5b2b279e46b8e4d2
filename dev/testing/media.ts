import { readdir } from 'node:fs/promises';

import type { Media } from '@reencuentro/contracts/media';
import sharp from 'sharp';

import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

export function createJpeg(width = 320, height = 240, background = '#3a9d6b'): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** The multipart body of an upload. */
export function createFileForm(contents: Uint8Array | string, fileName = 'upload'): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(contents)]), fileName);
  return form;
}

export async function uploadMedia(client: ApiClient, contents?: Uint8Array): Promise<Media> {
  return client.call('POST', '/media', createFileForm(contents ?? (await createJpeg())));
}

/** The names of the files in the server's media directory. */
export async function listStoredFiles({ mediaDirectory }: TestServer): Promise<string[]> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

export async function downloadMedia(url: string): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`media download returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
