import {
  BYTES_PER_MEGABYTE,
  MAX_PHOTO_EDGE,
  MAX_PHOTO_MEGABYTES,
} from '@reencuentro/contracts/media';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import type { MediaPicker } from './types';

// JPEG would turn their transparency black; the server flattens a PNG onto white.
const TRANSPARENT_TYPES = ['image/png', 'image/webp', 'image/gif'];

export const mediaPicker: MediaPicker = {
  async pickMedia(kind, maxCount) {
    // Android's photo picker needs no permission.
    if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted)
      return 'denied';
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind === 'photo' ? 'images' : 'videos',
      allowsMultipleSelection: maxCount > 1,
      // 0 means no limit.
      selectionLimit: Number.isFinite(maxCount) ? maxCount : 0,
      orderedSelection: true,
      // The default copies an iPhone's HEVC original, which many members' devices cannot play.
      videoExportPreset: VideoExportPreset.H264_1280x720,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType, fileSize, width, height, duration }) => ({
      uri,
      name: fileName ?? kind,
      mimeType: mimeType ?? 'application/octet-stream',
      byteCount: fileSize,
      pixelCount: width * height,
      durationSeconds: duration ? duration / 1000 : undefined,
    }));
  },

  async resizePhoto(photo) {
    const context = ImageManipulator.manipulate(photo.uri);
    let image = await context.renderAsync();
    try {
      if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE) {
        context.resize(
          image.width > image.height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE },
        );
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      const format = TRANSPARENT_TYPES.includes(photo.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
      const { uri } = await image.saveAsync({ format, compress: 0.9 });
      const savedFile = new File(uri);
      // A PNG within the limit can exceed it once encoded again. The server then resizes the original.
      if (
        savedFile.size > MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE &&
        photo.mimeType === 'image/png'
      )
        await new File(photo.uri).copy(savedFile, { overwrite: true });
      return { uri, name: photo.name, mimeType: `image/${format}` };
    } finally {
      image.release();
      context.release();
    }
  },

  async extractPoster(video) {
    const { uri } = await getThumbnailAsync(video.uri, { quality: 0.8 });
    return { uri, name: 'poster.jpg', mimeType: 'image/jpeg' };
  },
};
