import {
  BYTES_PER_MEGABYTE,
  isVideoTooLong,
  MAX_VIDEO_MEGABYTES,
  mediaEndpoints,
  type MediaKind,
} from '@reencuentro/contracts/media';
import limitConcurrency from 'p-limit';
import { create } from 'zustand';

import { resizePhoto, uploadFile, type UploadOptions } from '@/api/files';
import { RequestError } from '@/api/request-error';
import { deleteStoredFile, getStoredFileUri, releaseFile, storeFile } from '@/services/local-files';
import { getServices } from '@/services/registry';
import type { LocalFile, PickedMedia } from '@/services/types';
import { createRandomId } from '@/utils/random-id';

import { type DraftAttachment, getDraft, updateDraft, useDraftStore } from './drafts';
import { useSessionStore } from './session';

interface AttachmentFiles {
  file: LocalFile;
  poster?: LocalFile;
}

interface UploadState {
  fraction?: number;
  error?: unknown;
  previewUri?: string;
  /** Released when the attachment leaves its draft. */
  files?: AttachmentFiles;
}

/** By attachment id. */
export const useUploadStore = create<Record<string, UploadState | undefined>>(() => ({}));

const runningUploads = new Map<
  string,
  { completion: Promise<void>; controller: AbortController }
>();
// Leaves connections free for other requests; an upload queued by the system would time out.
const runWithUploadSlot = limitConcurrency(2);

function updateUploadState(id: string, changes: UploadState): void {
  useUploadStore.setState((uploads) => ({ [id]: { ...uploads[id], ...changes } }));
}

async function loadFiles({ id, kind, mimeType }: DraftAttachment): Promise<AttachmentFiles> {
  const uri = await getStoredFileUri(id);
  if (!uri) throw new RequestError('media_unavailable');
  const file = { uri, name: id, mimeType };
  // A device that lacks the video's codec can still upload it, without a poster.
  const poster =
    kind === 'video'
      ? await getServices()
          .mediaPicker.extractPoster(file)
          .catch(() => undefined)
      : undefined;
  const files = { file, poster };
  updateUploadState(id, { files, previewUri: kind === 'photo' ? uri : poster?.uri });
  return files;
}

async function sendAttachment(
  draftKey: string,
  attachment: DraftAttachment,
  signal: AbortSignal,
): Promise<void> {
  const { id } = attachment;
  const sendFile = async (file: LocalFile, options?: UploadOptions) =>
    (
      await runWithUploadSlot(() =>
        uploadFile(mediaEndpoints.uploadMedia, {}, file, { signal, ...options }),
      )
    ).key;
  updateUploadState(id, { fraction: 0, error: undefined });
  try {
    const { file, poster } = useUploadStore.getState()[id]?.files ?? (await loadFiles(attachment));
    if (attachment.mediaKey) return;
    const posterKey = poster && (await sendFile(poster));
    const mediaKey = await sendFile(file, {
      onProgress: (fraction) => updateUploadState(id, { fraction }),
    });
    updateDraft(draftKey, {
      attachments: getDraft(draftKey).attachments.map((other) =>
        other.id === id ? { ...other, mediaKey, posterKey } : other,
      ),
    });
  } catch (error) {
    if (!signal.aborted) updateUploadState(id, { error });
  } finally {
    runningUploads.delete(id);
  }
}

/** Loads the preview and uploads the file unless that is done or under way. A failure is kept in the store. */
export function prepareAttachment(draftKey: string, attachment: DraftAttachment): Promise<void> {
  let upload = runningUploads.get(attachment.id);
  if (!upload) {
    const controller = new AbortController();
    upload = { controller, completion: sendAttachment(draftKey, attachment, controller.signal) };
    runningUploads.set(attachment.id, upload);
  }
  return upload.completion;
}

export async function prepareAttachments(draftKey: string): Promise<void> {
  const unpreparedAttachments = getDraft(draftKey).attachments.filter(
    ({ id, mediaKey }) => !mediaKey || !useUploadStore.getState()[id],
  );
  await Promise.all(
    unpreparedAttachments.map((attachment) => prepareAttachment(draftKey, attachment)),
  );
}

export async function addAttachment(
  draftKey: string,
  kind: MediaKind,
  pickedFile: PickedMedia,
): Promise<void> {
  if (kind === 'video' && isVideoTooLong(pickedFile.durationSeconds ?? 0))
    throw new RequestError('video_too_long');
  if (kind === 'video' && (pickedFile.byteCount ?? 0) > MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE)
    throw new RequestError('video_too_large');
  const file = kind === 'photo' ? await resizePhoto(pickedFile) : pickedFile;
  // iOS opens a video only if its file name has a video extension.
  const id = `${createRandomId()}.${kind === 'video' ? 'mp4' : 'jpg'}`;
  const attachment = { id, kind, mimeType: file.mimeType };
  await storeFile(attachment.id, file);
  [pickedFile, file].forEach(releaseFile);
  updateDraft(draftKey, { attachments: [...getDraft(draftKey).attachments, attachment] });
  void prepareAttachment(draftKey, attachment);
}

export function removeAttachment(draftKey: string, id: string): void {
  updateDraft(draftKey, {
    attachments: getDraft(draftKey).attachments.filter((attachment) => attachment.id !== id),
  });
  void deleteStoredFile(id);
}

function discardUpload(id: string): void {
  runningUploads.get(id)?.controller.abort();
  const { [id]: upload, ...otherUploads } = useUploadStore.getState();
  for (const file of [upload?.files?.file, upload?.files?.poster]) if (file) releaseFile(file);
  useUploadStore.setState(otherUploads, true);
}

useDraftStore.subscribe(({ drafts }) => {
  const attachments = Object.values(drafts).flatMap((draft) => draft?.attachments ?? []);
  Object.keys(useUploadStore.getState())
    .filter((id) => !attachments.some((attachment) => attachment.id === id))
    .forEach(discardUpload);
});

// A queued upload would otherwise be sent with the next account's token.
useSessionStore.subscribe(({ user }) => {
  if (!user) Object.keys(useUploadStore.getState()).forEach(discardUpload);
});
