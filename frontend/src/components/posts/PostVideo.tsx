import { useIsFocused } from '@react-navigation/native';
import type { Post } from '@reencuentro/contracts/posts';
import { lazy, Suspense, useId, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { useAction } from '@/hooks/useAction';
import { usePlaybackStore } from '@/store/playback';
import { refreshPost } from '@/store/posts';

import { getCardAspectRatio } from './PostPhotos';

const VideoPlayer = lazy(() => import('@/components/media/VideoPlayer'));

const useStyles = createStyles((colors) => ({
  frame: {
    justifyContent: 'center',
    borderRadius: metrics.cardRadius,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  playTarget: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playIcon: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));

/** Shows the poster; the player is mounted, and the video downloaded, only after a tap. */
export function PostVideo({
  post: {
    id,
    media: [video],
    poster,
  },
}: {
  post: Post;
}) {
  const styles = useStyles();
  const playerId = useId();
  const isFocused = useIsFocused();
  const isActive = usePlaybackStore((state) => state.playerId === playerId);
  const [playbackUrl, setPlaybackUrl] = useState<string>();
  const [isUnsupported, setIsUnsupported] = useState(false);

  // Leaving the screen ends playback.
  if (!isFocused && playbackUrl) setPlaybackUrl(undefined);

  const [startPlayback] = useAction(async () => {
    setIsUnsupported(false);
    // The cached URL may have expired.
    setPlaybackUrl((await refreshPost(id)).media[0]?.url);
    usePlaybackStore.setState({ playerId, postId: id, isPaused: false });
  });

  const [handlePlaybackError] = useAction(async () => {
    setPlaybackUrl(undefined);
    // Rejects, with the right message, if the network or a deletion is the cause instead of the codec.
    await refreshPost(id);
    setIsUnsupported(true);
  });

  if (!video) return null;
  return (
    <>
      <View style={[styles.frame, { aspectRatio: getCardAspectRatio(video) }]}>
        {isActive && playbackUrl ? (
          <Suspense fallback={<ActivityIndicator aria-label="Cargando" color="white" />}>
            <VideoPlayer url={playbackUrl} onError={handlePlaybackError} />
          </Suspense>
        ) : (
          <Touchable
            aria-label="Reproducir video"
            onPress={startPlayback}
            style={styles.playTarget}
          >
            {poster && (
              <MediaImage
                media={poster}
                size="feed"
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            )}
            <View style={styles.playIcon}>
              <Icon name="triangle-right" size={48} color="onPrimary" />
            </View>
          </Touchable>
        )}
      </View>
      {isUnsupported && (
        <Text role="alert" variant="caption" color="error">
          Este dispositivo no puede reproducir el formato del video. Prueba en otro teléfono o
          navegador.
        </Text>
      )}
    </>
  );
}
