import { del as deleteEntry, get as getEntry, set as setEntry } from 'idb-keyval';

import type { LocalFile } from './types';

export async function readBlob({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function createUploadForm(file: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await readBlob(file), 'upload');
  return form;
}

export function releaseFile({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri);
}

// Not a Blob, which WebKit's IndexedDB refuses in private browsing.
interface StoredFile {
  contents: ArrayBuffer;
  type: string;
}

export async function storeFile(id: string, file: LocalFile): Promise<void> {
  const blob = await readBlob(file);
  await setEntry(id, { contents: await blob.arrayBuffer(), type: blob.type } satisfies StoredFile);
}

export async function getStoredFileUri(id: string): Promise<string | undefined> {
  const file = await getEntry<StoredFile>(id);
  return file && URL.createObjectURL(new Blob([file.contents], { type: file.type }));
}

export function deleteStoredFile(id: string): Promise<void> {
  return deleteEntry(id);
}

// Not revoked at once, because Safari reads the URL after the click has returned.
const exportedUrls: string[] = [];

export async function exportFile(
  fileName: string,
  mimeType: string,
  contents: ArrayBuffer,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  exportedUrls.push(href);
}

export function deleteExportedFiles(): void {
  for (const url of exportedUrls.splice(0)) URL.revokeObjectURL(url);
}
