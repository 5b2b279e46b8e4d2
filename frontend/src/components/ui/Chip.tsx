import { StyleSheet } from 'react-native';

import { type ColorName, metrics } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const tones = {
  /** On the gradient or the screen's background. */
  raised: { background: 'surface', text: 'primaryText' },
  positive: { background: 'primaryContainer', text: 'primaryText' },
  selected: { background: 'primary', text: 'onPrimary' },
  neutral: { background: 'chipBackground', text: 'text' },
  warning: { background: 'warningContainer', text: 'warning' },
  danger: { background: 'errorContainer', text: 'error' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

export interface ChipProps {
  label: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress?: () => void;
  accessibilityLabel?: string;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 16,
  },
  raised: { boxShadow: metrics.shadow },
  label: { flexShrink: 1 },
  // The negative margin keeps the visible chips close together while each target is 44 high.
  target: {
    minHeight: metrics.touchTarget,
    maxWidth: '100%',
    marginVertical: -4,
    paddingVertical: 4,
    justifyContent: 'center',
  },
});

/** Sized to its label when placed in a `Row`. */
export function Chip({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  onPress,
  accessibilityLabel,
}: ChipProps) {
  const { colors } = useTheme();
  const { background, text } = tones[tone];
  const chip = (
    <Row
      gap={6}
      style={[
        styles.chip,
        tone === 'raised' && styles.raised,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" weight="medium" color={text} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={text} />}
    </Row>
  );
  if (!onPress) return chip;
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  );
}
