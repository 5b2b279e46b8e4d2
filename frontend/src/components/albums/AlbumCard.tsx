import { useNavigation } from '@react-navigation/native';
import type { Album } from '@reencuentro/contracts/albums';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { formatCount } from '@/utils/text';

const useStyles = createStyles((colors) => ({
  card: { gap: 8, borderRadius: metrics.cardRadius },
  cover: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.chipBackground,
    boxShadow: metrics.shadow,
  },
  chips: { position: 'absolute', top: 8, left: 8, right: 8 },
  details: { paddingHorizontal: 4 },
}));

export function AlbumCard({ album }: { album: Album }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Album', { id: album.id })} style={styles.card}>
      <View style={styles.cover}>
        <Icon name="image" size={28} color="secondaryText" />
        {album.cover && (
          <MediaImage media={album.cover} size="feed" style={StyleSheet.absoluteFill} />
        )}
        <Row gap={4} canWrap style={styles.chips}>
          <Chip label={String(album.year)} tone="raised" />
          {album.isDraft && <Chip label="Borrador" tone="warning" />}
        </Row>
      </View>
      <Column style={styles.details}>
        <Text weight="semibold" numberOfLines={2}>
          {album.title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatCount(album.photoCount, 'foto')}
        </Text>
      </Column>
    </Touchable>
  );
}
