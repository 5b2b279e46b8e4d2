import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import { usePlaybackStore } from '@/store/playback';

/** Loaded on demand. The platform's own controls provide seeking and full screen. */
export function VideoPlayer({ url, onError }: { url?: string; onError: () => void }) {
  const isPaused = usePlaybackStore((state) => state.isPaused);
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
      // A browser that lacks the video codec loads the sound alone.
      onLoad={({ naturalSize }) => naturalSize.width === 0 && onError()}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
