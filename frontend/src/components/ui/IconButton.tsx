import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, metrics } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  button: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    borderRadius: metrics.pillRadius,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  isDisabled,
  style,
  children,
}: IconButtonProps) {
  const [handlePress, isRunning] = useAction(() => onPress());
  const isInactive = isDisabled || isRunning;
  return (
    <Touchable
      aria-label={label}
      disabled={isInactive}
      onPress={handlePress}
      style={[styles.button, isInactive && styles.disabled, style]}
    >
      <Icon name={icon} color={color} size={size} />
      {children}
    </Touchable>
  );
}
