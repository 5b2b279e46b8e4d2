import { useEffect } from 'react';
import { AppState, StyleSheet } from 'react-native';
import Video, { type OnVideoErrorData } from 'react-native-video';

import { pauseVideo, usePlaybackStore } from '@/store/playback';

// ExoPlayer's parsing (3xxx) and decoding (4xxx) errors, which react-native-video prefixes with 2.
const ANDROID_FORMAT_ERROR_PATTERN = /^2[34]\d{3}$/;
const FORMAT_ERROR_CODES = [
  // A browser's MEDIA_ERR_DECODE and MEDIA_ERR_SRC_NOT_SUPPORTED.
  3, 4,
  // AVFoundation's decodeFailed, fileFormatNotRecognized and decoderNotFound.
  -11821, -11828, -11833,
];

function isFormatError({ error: { code = 0, errorCode = '' } }: OnVideoErrorData): boolean {
  return FORMAT_ERROR_CODES.includes(code) || ANDROID_FORMAT_ERROR_PATTERN.test(errorCode);
}

interface VideoPlayerProps {
  url?: string;
  /** `isUnsupported` is false for a failure that a retry can fix, such as an expired URL. */
  onError: (isUnsupported: boolean) => void;
}

/** Loaded on demand. The platform's own controls provide seeking and full screen. */
export function VideoPlayer({ url, onError }: VideoPlayerProps) {
  const isPaused = usePlaybackStore((state) => state.isPaused);
  // Android applies `paused` on each return to the app, which would undo a pause made with the controls.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') pauseVideo();
    });
    return () => subscription.remove();
  }, []);
  return (
    <Video
      source={{ uri: url }}
      controls
      paused={isPaused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // Buffering also reports "not playing", so only a start is mirrored into the store.
      onPlaybackStateChanged={({ isPlaying }) =>
        isPlaying && usePlaybackStore.setState({ isPaused: false })
      }
      // A device that lacks the video codec loads the sound alone: `width` is 0, or absent on Android.
      onLoad={({ naturalSize }) => !naturalSize.width && onError(true)}
      onError={(event) => onError(isFormatError(event))}
      style={StyleSheet.absoluteFill}
    />
  );
}
