import { useNavigation } from '@react-navigation/native';
import { type Post, postEndpoints } from '@reencuentro/contracts/posts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Stack';
import { usePagedList } from '@/hooks/usePagedList';
import { pauseVideo, usePlaybackStore } from '@/store/playback';
import { postEntity } from '@/store/posts';

import { PostCard } from './PostCard';

interface PostFeedProps {
  header: ReactNode;
  /** A tournament's community instead of the wall. */
  tournamentId?: string;
  gradYear?: number;
  /** Shown beside the publish button. */
  filterControl?: ReactNode;
}

const styles = StyleSheet.create({
  controls: { rowGap: 8 },
  publishButton: { marginLeft: 'auto' },
});

function renderPost(post: Post) {
  return <PostCard post={post} />;
}

function pauseOffscreenVideo({ viewableItems }: { viewableItems: { item: string }[] }) {
  const { postId } = usePlaybackStore.getState();
  if (postId && !viewableItems.some(({ item }) => item === postId)) pauseVideo();
}

export function PostFeed({ header, tournamentId, gradYear, filterControl }: PostFeedProps) {
  const navigation = useNavigation();
  const posts = usePagedList(
    postEntity,
    postEndpoints.listPosts,
    { query: { tournamentId, gradYear } },
    { isPersistent: !tournamentId },
  );
  const openComposer = () =>
    navigation.navigate('Compose', tournamentId ? { tournamentId } : undefined);
  return (
    <PagedList
      list={posts}
      renderItem={renderPost}
      onViewableItemsChanged={pauseOffscreenVideo}
      header={
        <>
          {header}
          <Row gap={2} canWrap style={styles.controls}>
            {filterControl}
            <Button
              label="Publicar"
              icon="plus"
              size="small"
              onPress={openComposer}
              requiresNetwork
              style={styles.publishButton}
            />
          </Row>
        </>
      }
      emptyState={{
        icon: 'comment-discussion',
        title: 'Sé la primera persona en publicar',
        message: tournamentId
          ? 'Comparte un video o una foto del torneo.'
          : 'Comparte una noticia o un recuerdo con tu comunidad.',
        action: { label: 'Escribir una publicación', onPress: openComposer, requiresNetwork: true },
      }}
    />
  );
}
