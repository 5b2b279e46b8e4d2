import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useInputStyles } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';

interface PickerValueProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
}

interface PickerButtonProps extends PickerValueProps {
  label: string;
  onPress: () => void;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({
  button: { borderRadius: metrics.inputHeight / 2 },
  pill: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1 },
});

/** A picked value in an input's pill. */
export function PickerValue({
  valueText,
  placeholder = 'Elegir',
  icon = 'chevron-down',
  isInvalid,
}: PickerValueProps) {
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.pill, isInvalid && inputStyles.invalid, styles.pill]}>
      <Text
        variant="subtitle"
        weight="regular"
        color={valueText ? 'text' : 'secondaryText'}
        style={styles.value}
      >
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={16} color="secondaryText" />
    </View>
  );
}

/** Looks like an input and opens a picker. */
export function PickerButton({ label, onPress, ref, ...valueProps }: PickerButtonProps) {
  const { valueText } = valueProps;
  return (
    <Touchable
      ref={ref}
      aria-label={valueText ? `${label}: ${valueText}` : label}
      onPress={onPress}
      style={styles.button}
    >
      <PickerValue {...valueProps} />
    </Touchable>
  );
}
