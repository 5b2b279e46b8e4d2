import { StyleSheet } from 'react-native';

import { metrics } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { formatNumber } from '@/utils/text';

import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { RowIcon } from './RowIcon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  description?: string;
  /** The current value of a setting. */
  value?: string;
  badgeCount?: number;
  isDestructive?: boolean;
  /** Defaults to true unless the row is destructive. */
  hasChevron?: boolean;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: metrics.touchTarget,
    paddingVertical: 6,
    borderRadius: 8,
  },
  labelRow: { rowGap: 0 },
  label: { flexShrink: 1 },
});

/** An icon row. A titled group of them is `<Card title="…" gap={0}>`. */
export function MenuRow({
  icon,
  label,
  onPress,
  description,
  value,
  badgeCount = 0,
  isDestructive,
  hasChevron = !isDestructive,
}: MenuRowProps) {
  const [handlePress, isRunning] = useAction(() => onPress());
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable aria-busy={isRunning} onPress={handlePress} style={styles.row}>
      <RowIcon name={icon} color={color} />
      <Column isFlexible>
        <Row canWrap justify="space-between" style={styles.labelRow}>
          <Text color={color} style={styles.label}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="caption" color="secondaryText">
              {value}
            </Text>
          )}
        </Row>
        {description !== undefined && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </Column>
      {badgeCount > 0 && <Chip tone="positive" label={formatNumber(badgeCount)} />}
      {hasChevron && <Icon name="chevron-right" size={16} color="secondaryText" />}
    </Touchable>
  );
}
