import { View } from 'react-native';

import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isFullWidth?: boolean;
}

const useStyles = createStyles((colors) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: metrics.touchTarget / 2,
    backgroundColor: colors.surface,
    boxShadow: metrics.shadow,
  },
  fullWidthControl: { alignSelf: 'stretch' },
  target: {
    flexGrow: 1,
    minHeight: metrics.touchTarget,
    paddingVertical: 3,
    borderRadius: metrics.pillRadius,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: metrics.pillRadius,
  },
  fullWidthSegment: { paddingHorizontal: 5 },
  selectedSegment: { backgroundColor: colors.primary },
}));

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isFullWidth,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.control, isFullWidth && styles.fullWidthControl]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isFullWidth && styles.fullWidthSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              <Text
                variant="caption"
                weight="medium"
                align="center"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
