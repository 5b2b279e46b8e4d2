// Uploads live outside the album's screen, so that they continue while the administrator is elsewhere.
import { type Album, albumEndpoints } from '@reencuentro/contracts/albums';
import limitConcurrency from 'p-limit';
import { create } from 'zustand';

import { callApi } from '@/api/client';
import { uploadPhoto } from '@/api/files';
import { hasErrorCode } from '@/api/request-error';
import { releaseFile } from '@/services/local-files';
import type { PickedMedia } from '@/services/types';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

import { invalidateQueries } from './cache';
import { useConnectivityStore } from './connectivity';
import { useSessionStore } from './session';

const RETRY_DELAY_MS = 2000;

// Only the photos in flight are decoded, which bounds memory for a selection of any size.
const runWithUploadSlot = limitConcurrency(3);

interface PendingPhoto {
  file: PickedMedia;
  position: number;
  /** Set once the file is on the server, so that a retry does not add the photo twice. */
  key?: string;
}

export interface AlbumUpload {
  totalCount: number;
  addedCount: number;
  failures: { photo: PendingPhoto; error: unknown }[];
  isRunning: boolean;
  controller: AbortController;
}

/** By album id. An entry stays until every photo is added or the rest are discarded. */
const useAlbumUploadStore = create<Record<string, AlbumUpload | undefined>>(() => ({}));

export function useAlbumUpload(albumId: string): AlbumUpload | undefined {
  return useAlbumUploadStore((uploads) => uploads[albumId]);
}

function waitBeforeRetry(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
}

/** Waits while offline or rate-limited, since every queued photo would otherwise fail in turn. */
async function sendPhoto(albumId: string, photo: PendingPhoto, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    if (!useConnectivityStore.getState().isOffline) {
      try {
        photo.key ??= (await uploadPhoto(photo.file, { signal })).key;
        const body = { key: photo.key, position: photo.position };
        await callApi(albumEndpoints.addPhoto, { params: { id: albumId }, body }, { signal });
        return;
      } catch (error) {
        // The upload has expired on the server.
        if (hasErrorCode(error, 'media_unavailable')) photo.key = undefined;
        if (signal.aborted) return;
        if (!hasErrorCode(error, 'rate_limited')) throw error;
      }
    }
    await waitBeforeRetry();
  }
}

async function runUpload(
  albumId: string,
  photos: PendingPhoto[],
  addedCount: number,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  let upload: AlbumUpload = {
    totalCount: addedCount + photos.length,
    addedCount,
    failures: [],
    isRunning: true,
    controller,
  };
  function updateUpload(changes: Partial<AlbumUpload>) {
    upload = { ...upload, ...changes };
    if (!signal.aborted) useAlbumUploadStore.setState({ [albumId]: upload });
  }

  updateUpload({});
  await runWithUploadSlot.map(photos, async (photo) => {
    try {
      await sendPhoto(albumId, photo, signal);
      releaseFile(photo.file);
      updateUpload({ addedCount: upload.addedCount + 1 });
    } catch (error) {
      updateUpload({ failures: [...upload.failures, { photo, error }] });
    }
  });
  invalidateQueries(albumEndpoints.getAlbum, albumEndpoints.listAlbums, albumEndpoints.listPhotos);
  if (signal.aborted) return;

  if (upload.failures.length > 0) {
    updateUpload({ isRunning: false });
    showToast('Algunas fotos no se agregaron al álbum.', 'error');
  } else {
    useAlbumUploadStore.setState({ [albumId]: undefined });
    showToast(`Agregaste ${formatCount(upload.totalCount, 'foto')} al álbum.`);
  }
}

export function startAlbumUpload({ id, nextPosition }: Album, files: PickedMedia[]): void {
  const photos = files.map((file, index) => ({ file, position: nextPosition + index }));
  if (photos.length > 0) void runUpload(id, photos, 0);
}

export function retryAlbumUpload(albumId: string): void {
  const upload = useAlbumUploadStore.getState()[albumId];
  if (!upload || upload.isRunning) return;
  const failedPhotos = upload.failures.map(({ photo }) => photo);
  void runUpload(albumId, failedPhotos, upload.addedCount);
}

/** Drops the photos that are queued or have failed; those already added stay. */
export function discardAlbumUpload(albumId: string): void {
  const upload = useAlbumUploadStore.getState()[albumId];
  upload?.controller.abort();
  upload?.failures.forEach(({ photo }) => releaseFile(photo.file));
  useAlbumUploadStore.setState({ [albumId]: undefined });
}

useSessionStore.subscribe(({ user }) => {
  if (!user) Object.keys(useAlbumUploadStore.getState()).forEach(discardAlbumUpload);
});
