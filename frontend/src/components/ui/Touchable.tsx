import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { useKeyboardProps } from './useKeyboardProps';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

/** The base of every control: a button role and feedback while pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const keyboardProps = useKeyboardProps(Boolean(props.disabled));
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...keyboardProps}
      {...props}
    />
  );
}
