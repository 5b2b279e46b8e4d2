import { useNavigation } from '@react-navigation/native';
import type { Media } from '@reencuentro/contracts/media';
import type { Post } from '@reencuentro/contracts/posts';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

const TILE_GAP = 3;

/** By photo count: the grid's aspect ratio and the photo indexes of each column. */
const GRID_LAYOUTS: Record<number, { aspectRatio?: number; columns: number[][] }> = {
  1: { columns: [[0]] },
  2: { aspectRatio: 1.9, columns: [[0], [1]] },
  3: { aspectRatio: 1.7, columns: [[0], [1, 2]] },
  4: {
    aspectRatio: 1.35,
    columns: [
      [0, 2],
      [1, 3],
    ],
  },
  5: {
    aspectRatio: 1.15,
    columns: [
      [0, 1],
      [2, 3, 4],
    ],
  },
  6: {
    aspectRatio: 1.5,
    columns: [
      [0, 3],
      [1, 4],
      [2, 5],
    ],
  },
};

const useStyles = createStyles((colors) => ({
  grid: { borderRadius: metrics.cardRadius, overflow: 'hidden' },
  tile: { flex: 1, backgroundColor: colors.chipBackground },
}));

/** The media's own proportions, within what a card can show. */
export function getCardAspectRatio({ width, height }: Media): number {
  return Math.min(Math.max(width / height, 0.75), 2.2);
}

/** Its size is known before any photo loads, so the feed never shifts. */
export function PostPhotos({ post: { id, media } }: { post: Post }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const layout = GRID_LAYOUTS[media.length];
  if (!layout || !media[0]) return null;

  function renderTile(index: number, tileCount: number) {
    const photo = media[index];
    return (
      photo && (
        <Touchable
          key={photo.key}
          aria-label={`Ver foto ${index + 1} de ${media.length}`}
          onPress={() => navigation.navigate('PostPhotos', { id, photoKey: photo.key })}
          style={styles.tile}
        >
          <MediaImage
            media={photo}
            size={tileCount === 1 ? 'feed' : 'thumbnail'}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      )
    );
  }

  return (
    <Row
      gap={TILE_GAP}
      align="stretch"
      style={[styles.grid, { aspectRatio: layout.aspectRatio ?? getCardAspectRatio(media[0]) }]}
    >
      {layout.columns.map((indexes) => (
        <Column key={indexes[0]} gap={TILE_GAP} style={{ flex: media.length / indexes.length }}>
          {indexes.map((index) => renderTile(index, indexes.length))}
        </Column>
      ))}
    </Row>
  );
}
