import Octicons from '@expo/vector-icons/Octicons';
import type { ComponentProps } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

export type IconName = ComponentProps<typeof Octicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps) {
  return (
    <Octicons aria-hidden name={name} size={size} color={useTheme().colors[color]} style={style} />
  );
}
