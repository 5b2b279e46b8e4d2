import type { MemberSummary } from '@reencuentro/contracts/users';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { createStyles } from '@/contexts/theme';

import { Text } from './Text';

interface AvatarProps {
  member: Pick<MemberSummary, 'fullName' | 'photoKey' | 'photoUrl'>;
  size?: number;
}

const useStyles = createStyles((colors) => ({
  avatar: {
    backgroundColor: colors.primaryContainer,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));

const NAME_PARTICLE_PATTERN = /^(de|del|la|las|los|y)$/i;

function getInitials(fullName: string): string {
  return fullName
    .split(' ')
    .filter((word, index) => index === 0 || !NAME_PARTICLE_PATTERN.test(word))
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ member: { fullName, photoKey, photoUrl }, size = 42 }: AvatarProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text
        weight="semibold"
        color="primaryText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(fullName)}
      </Text>
      {photoKey && photoUrl && (
        <MediaImage
          media={{ key: photoKey, url: photoUrl }}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
