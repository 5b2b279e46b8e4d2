import { useIsFocused } from '@react-navigation/native';
import type { Post } from '@reencuentro/contracts/posts';
import { useId, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RequestError } from '@/api/request-error';
import { MediaImage } from '@/components/media/MediaImage';
import type { VideoPlayer } from '@/components/media/VideoPlayer';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { useAction } from '@/hooks/useAction';
import { usePlaybackStore } from '@/store/playback';
import { refreshPost } from '@/store/posts';

import { getCardAspectRatio } from './PostPhotos';

interface Playback {
  Player: typeof VideoPlayer;
  url: string | undefined;
}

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
  const [playback, setPlayback] = useState<Playback>();
  const [isUnsupported, setIsUnsupported] = useState(false);

  // Leaving the screen ends playback.
  if (!isFocused && playback) setPlayback(undefined);

  const [startPlayback, isStarting] = useAction(async () => {
    setIsUnsupported(false);
    // The cached URL may have expired. Under Suspense, React would miss an early `error` event.
    const [{ VideoPlayer: Player }, { media }] = await Promise.all([
      import('@/components/media/VideoPlayer'),
      refreshPost(id),
    ]);
    setPlayback({ Player, url: media[0]?.url });
    usePlaybackStore.setState({ playerId, postId: id, isPaused: false });
  });

  const [handlePlaybackError] = useAction(async (isFormatError: boolean) => {
    setPlayback(undefined);
    // Rejects, with the right message, if the network or a deletion is the cause instead of the codec.
    await refreshPost(id);
    if (!isFormatError) throw new RequestError('internal_error');
    setIsUnsupported(true);
  });

  if (!video) return null;
  return (
    <>
      <View style={[styles.frame, { aspectRatio: getCardAspectRatio(video) }]}>
        {isActive && playback ? (
          <playback.Player url={playback.url} onError={handlePlaybackError} />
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
              {isStarting ? (
                <ActivityIndicator aria-hidden color="black" />
              ) : (
                <Icon name="triangle-right" size={48} color="onPrimary" />
              )}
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
