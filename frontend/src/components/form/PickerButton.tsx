import type { Ref } from 'react';
import { StyleSheet, type View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useInputStyles } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1 },
});

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder = 'Elegir',
  icon = 'chevron-down',
  isInvalid,
  onPress,
  ref,
}: PickerButtonProps) {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      ref={ref}
      aria-label={valueText ? `${label}: ${valueText}` : label}
      onPress={onPress}
      style={[inputStyles.pill, isInvalid && inputStyles.invalid, styles.button]}
    >
      <Text
        variant="subtitle"
        weight="regular"
        color={valueText ? 'text' : 'secondaryText'}
        style={styles.value}
      >
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={16} color="secondaryText" />
    </Touchable>
  );
}
