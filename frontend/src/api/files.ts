import type { Endpoint, EndpointInput, EndpointOutput } from '@reencuentro/contracts/endpoint';
import { MAX_PHOTO_MEGAPIXELS, type Media, mediaEndpoints } from '@reencuentro/contracts/media';
import limitConcurrency from 'p-limit';

import { createUploadForm, exportFile, releaseFile } from '@/services/local-files';
import { getServices } from '@/services/registry';
import type { LocalFile, PickedMedia } from '@/services/types';

import { REQUEST_TIMEOUT_MS, type RequestInput, sendRequest } from './client';
import { RequestError } from './request-error';

export const PROCESSING_TIMEOUT_MS = 60_000;

// A photo is decoded at full size before it is resized: 50 megapixels take 200 MB.
const runWithDecodeSlot = limitConcurrency(1);

export interface UploadOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Sends a file to an `isUpload` endpoint. It times out when progress stops, not by total duration. */
export async function uploadFile<E extends Endpoint & { isUpload: true }>(
  endpoint: E,
  input: EndpointInput<E>,
  file: LocalFile,
  { onProgress, signal }: UploadOptions = {},
): Promise<EndpointOutput<E>> {
  const data = await createUploadForm(file);
  if (signal?.aborted) throw new RequestError('cancelled');
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);
  try {
    return await sendRequest(endpoint, input as RequestInput, {
      data,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(
          abortUpload,
          progress < 1 ? REQUEST_TIMEOUT_MS : PROCESSING_TIMEOUT_MS,
        );
        onProgress?.(Math.min(progress, 1));
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? new RequestError('offline') : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}

export async function resizePhoto(photo: PickedMedia): Promise<LocalFile> {
  if ((photo.pixelCount ?? 0) > MAX_PHOTO_MEGAPIXELS * 1e6)
    throw new RequestError('photo_too_large');
  return runWithDecodeSlot(() => getServices().mediaPicker.resizePhoto(photo)).catch(() => {
    throw new RequestError('unreadable_media');
  });
}

/** Resizes a picked photo on the device and uploads the copy. */
export async function uploadPhoto(photo: PickedMedia, options?: UploadOptions): Promise<Media> {
  const resizedPhoto = await resizePhoto(photo);
  return uploadFile(mediaEndpoints.uploadMedia, {}, resizedPhoto, options).finally(() =>
    releaseFile(resizedPhoto),
  );
}

/** Fetches an endpoint's response and hands it to the user as a file. */
export async function downloadFile<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  fileName: string,
): Promise<void> {
  const contents = await sendRequest<ArrayBuffer>(endpoint, input as RequestInput, {
    responseType: 'arraybuffer',
    timeout: PROCESSING_TIMEOUT_MS,
  });
  const [mimeType = ''] = (endpoint.contentType ?? 'application/json').split(';');
  await exportFile(fileName, mimeType, contents);
}
