import { useNavigation } from '@react-navigation/native';
import type { Photo } from '@reencuentro/contracts/albums';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/theme';
import { joinDetails } from '@/utils/text';

const useStyles = createStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: colors.chipBackground,
  },
}));

export function PhotoTile({ photo, index }: { photo: Photo; index: number }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={joinDetails(`Foto ${index + 1}`, photo.caption)}
      onPress={() => navigation.navigate('AlbumPhoto', { id: photo.albumId, photoId: photo.id })}
      style={styles.tile}
    >
      <MediaImage media={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}
