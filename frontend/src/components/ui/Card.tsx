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
  /** Continues the bar of a `Screen` with `hasSolidBar`, as its first card. */
  isJoined?: boolean;
  /** As tall as the tallest card of its row, in a `PagedList` with several columns. */
  fillsCell?: boolean;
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
  filling: { flexGrow: 1 },
  joined: {
    marginTop: -metrics.contentTopPadding,
    marginHorizontal: -metrics.screenMargin,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
}));

export function Card({
  title,
  gap = 12,
  isJoined,
  fillsCell,
  onPress,
  style,
  children,
  ...props
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isJoined && styles.joined,
    fillsCell && styles.filling,
    { gap },
    style,
  ];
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
