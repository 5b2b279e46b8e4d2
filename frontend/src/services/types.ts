import type { MediaKind } from '@reencuentro/contracts/media';
import type { PushContent, PushToken } from '@reencuentro/contracts/notifications';

/** Holds session tokens, apart from the app's other stored data. */
export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocalFile {
  /** A `file:` URI on phones, an object URL in a browser. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedMedia extends LocalFile {
  byteCount?: number;
  pixelCount?: number;
  durationSeconds?: number;
}

export interface MediaPicker {
  /** Resolves to no files when the user cancels. */
  pickMedia(kind: MediaKind, maxCount: number): Promise<PickedMedia[] | 'denied'>;
  /** A copy to upload, reduced to a long edge of `MAX_PHOTO_EDGE` unless only the server can do it. */
  resizePhoto(photo: LocalFile): Promise<LocalFile>;
  /** A still from the start of the video; rejects when the device lacks the codec. */
  extractPoster(video: LocalFile): Promise<LocalFile>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Null without permission, or when the build has no push credentials. */
  register(): Promise<PushToken | null>;
  /** Stops remote pushes to this device and removes the notifications on display. */
  unregister(): Promise<void>;
  /** Shows a local notification. */
  displayNotification(content: PushContent): Promise<void>;
  /** A push arrived while the app was open. Both listeners return their unsubscribe function. */
  onReceive(handler: (content: PushContent) => void): () => void;
  /** The user tapped a notification, including the one that launched the app. */
  onOpen(handler: (content: PushContent) => void): () => void;
}
