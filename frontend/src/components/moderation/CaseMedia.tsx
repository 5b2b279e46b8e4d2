import { useIsFocused } from '@react-navigation/native';
import type { Media } from '@reencuentro/contracts/media';
import { type ModerationCase, moderationEndpoints } from '@reencuentro/contracts/moderation';
import { lazy, Suspense, useId } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { getCardAspectRatio } from '@/components/posts/PostPhotos';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { createStyles } from '@/contexts/theme';
import { invalidateQueries } from '@/store/cache';
import { usePlaybackStore } from '@/store/playback';
import { showToast } from '@/utils/toast';

const VideoPlayer = lazy(async () => ({
  default: (await import('@/components/media/VideoPlayer')).VideoPlayer,
}));

const useStyles = createStyles((colors) => ({
  frame: {
    width: 340,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: colors.chipBackground,
  },
}));

function handlePlaybackError() {
  usePlaybackStore.setState({ playerId: undefined });
  // The signed URL may have expired.
  invalidateQueries(moderationEndpoints.listModerationCases);
  showToast('No pudimos reproducir el video. Inténtalo de nuevo o en otro dispositivo.', 'error');
}

function CaseVideo({ video }: { video: Media }) {
  const playerId = useId();
  const isFocused = useIsFocused();
  const isActive = usePlaybackStore((state) => state.playerId === playerId);
  return isActive && isFocused ? (
    <Suspense fallback={<ActivityIndicator aria-label="Cargando" />}>
      <VideoPlayer url={video.url} onError={handlePlaybackError} />
    </Suspense>
  ) : (
    <Button
      label="Reproducir video"
      icon="play"
      requiresNetwork
      onPress={() => usePlaybackStore.setState({ playerId, postId: undefined, isPaused: false })}
    />
  );
}

/** Every file of a case, uncropped, since the reported detail may be at an edge. */
export function CaseMedia({ media }: Pick<ModerationCase, 'media'>) {
  const styles = useStyles();
  return (
    <Row canWrap align="flex-start">
      {media.map((item) => (
        <View key={item.key} style={[styles.frame, { aspectRatio: getCardAspectRatio(item) }]}>
          {item.kind === 'video' ? (
            <CaseVideo video={item} />
          ) : (
            <MediaImage
              media={item}
              size="feed"
              contentFit="contain"
              label="Foto en revisión"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      ))}
    </Row>
  );
}
