import { StyleSheet, Switch } from 'react-native';

import { metrics } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

import type { IconName } from './Icon';
import { RowIcon } from './RowIcon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: metrics.touchTarget,
    paddingVertical: 6,
  },
});

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  const { colors } = useTheme();
  // react-native-web reads the thumb's colour in the on state from `activeThumbColor`.
  const thumbColors = { thumbColor: colors.onBackdrop, activeThumbColor: colors.onBackdrop };
  return (
    <Row gap={6}>
      {/* The label enlarges the touch target; the switch is the one accessible control. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        {icon && <RowIcon name={icon} />}
        <Column isFlexible>
          <Text>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          )}
        </Column>
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.primaryText, false: colors.secondaryText }}
        {...thumbColors}
      />
    </Row>
  );
}
