import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { LocalFile } from './types';

export async function createUploadForm({ uri, mimeType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  // React Native reads a part given as { uri, name, type } from disk.
  form.append('file', { uri, name: 'upload', type: mimeType } as unknown as Blob);
  return form;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Frees a temporary file that a picker or a resize produced. */
export function releaseFile({ uri }: LocalFile): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
}

// Looked up by id each time, because iOS moves the documents directory on an app update.
function getStoredFile(id: string): File {
  return new File(Paths.document, `draft-${id}`);
}

/** Keeps a copy that survives a restart. */
export async function storeFile(id: string, { uri }: LocalFile): Promise<void> {
  await new File(uri).copy(getStoredFile(id));
}

export async function getStoredFileUri(id: string): Promise<string | undefined> {
  const file = getStoredFile(id);
  return file.exists ? file.uri : undefined;
}

export async function deleteStoredFile(id: string): Promise<void> {
  deleteIfExists(getStoredFile(id));
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Hands a downloaded file to the share sheet. The file stays, since another app may read it later. */
export async function exportFile(
  fileName: string,
  mimeType: string,
  contents: ArrayBuffer,
): Promise<void> {
  const exportDirectory = getExportDirectory();
  exportDirectory.create({ idempotent: true });
  const file = new File(exportDirectory, fileName);
  file.write(new Uint8Array(contents));
  await shareAsync(file.uri, { mimeType });
}

export function deleteExportedFiles(): void {
  deleteIfExists(getExportDirectory());
}
