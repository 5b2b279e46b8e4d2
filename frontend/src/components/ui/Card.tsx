import { View, type ViewProps } from 'react-native';

import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'testID'
> {
  title?: string;
  gap?: number;
  /** Makes the whole card one control; it must then contain no other. */
  onPress?: () => void;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: metrics.cardRadius,
    padding: metrics.cardPadding,
    boxShadow: metrics.shadow,
  },
}));

export function Card({ title, gap = 12, onPress, style, children, ...props }: CardProps) {
  const cardStyle = [useStyles().card, { gap }, style];
  const content = (
    <>
      {title !== undefined && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}
