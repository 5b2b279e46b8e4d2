// In a browser, expo-image-picker decodes every picked photo at once and expo-image-manipulator
// retains a PNG of each result, so neither keeps memory bounded for an album of hundreds.
import { MAX_PHOTO_EDGE } from '@reencuentro/contracts/media';
import { getDocumentAsync } from 'expo-document-picker';

import { readBlob } from './local-files.web';
import type { LocalFile, MediaPicker } from './types';

const ACCEPTED_TYPES = {
  photo: ['image/jpeg', 'image/png', 'image/heic', '.heic'],
  video: ['video/mp4', 'video/quicktime'],
};

async function encodeJpeg(
  source: CanvasImageSource,
  width: number,
  height: number,
  name: string,
): Promise<LocalFile> {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(width * scale)),
    Math.max(1, Math.round(height * scale)),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the 2d canvas context is unavailable');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  // Frees the pixels now instead of at the next garbage collection.
  canvas.width = 0;
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type };
}

function waitForVideoEvent(
  video: HTMLVideoElement,
  eventName: 'loadedmetadata' | 'seeked',
): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(video));
    video.addEventListener('error', () => reject(new Error(video.error?.message)));
  });
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), {
    preload: 'metadata',
    muted: true,
    src: uri,
  });
  return waitForVideoEvent(video, 'loadedmetadata');
}

export const mediaPicker: MediaPicker = {
  async pickMedia(kind, maxCount) {
    const { assets } = await getDocumentAsync({
      type: ACCEPTED_TYPES[kind],
      multiple: maxCount > 1,
      base64: false,
    });
    return Promise.all(
      (assets ?? []).map(async ({ uri, name, mimeType = '', size }) => {
        // The server checks the duration of a video that this browser cannot open.
        const video = kind === 'video' ? await loadVideo(uri).catch(() => undefined) : undefined;
        return { uri, name, mimeType, byteCount: size, durationSeconds: video?.duration };
      }),
    );
  },

  async resizePhoto(photo) {
    const blob = await readBlob(photo);
    const bitmap = await createImageBitmap(blob).catch(() => undefined);
    // Most browsers cannot decode HEIC; the server converts it, or names what is wrong with the file.
    if (!bitmap) return { ...photo, uri: URL.createObjectURL(blob) };
    return encodeJpeg(bitmap, bitmap.width, bitmap.height, photo.name).finally(() =>
      bitmap.close(),
    );
  },

  async extractPoster({ uri }) {
    const video = await loadVideo(uri);
    if (video.videoWidth === 0) throw new Error('the video codec is not supported');
    video.currentTime = 0.1;
    await waitForVideoEvent(video, 'seeked');
    return encodeJpeg(video, video.videoWidth, video.videoHeight, 'poster.jpg');
  },
};
