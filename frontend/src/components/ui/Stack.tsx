import { View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent, so that long text wraps instead of overflowing. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  return (
    <View
      style={[
        // In a browser, an inline `gap` would override a `rowGap` or `columnGap` of `style`.
        { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  canWrap,
  style,
  ...props
}: StackProps & { canWrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, canWrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
