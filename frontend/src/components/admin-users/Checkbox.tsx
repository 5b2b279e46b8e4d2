import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

interface CheckboxProps {
  label: string;
  showsLabel?: boolean;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

const useStyles = createStyles((colors) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: metrics.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: 12,
  },
  // Aligns a lone box with the right edge of a card's content.
  unlabeledTarget: { marginRight: -10 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));

export function Checkbox({ label, showsLabel, isChecked, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, !showsLabel && styles.unlabeledTarget]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" size={16} color="onPrimary" />}
      </View>
      {showsLabel && (
        <Text weight="medium" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
