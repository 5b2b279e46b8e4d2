import { StyleSheet, type ViewStyle } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface LabeledValuesProps {
  entries: Record<string, string | null | undefined>;
  /** Aligns the values on a grid, so that they line up across rows and cards. */
  columnCount?: number;
}

const COLUMN_GAP = 10;

const styles = StyleSheet.create({
  row: { columnGap: 0, marginRight: -COLUMN_GAP },
  column: { flexShrink: 1, paddingRight: COLUMN_GAP },
});

/** Label-over-value columns that wrap. An entry without a value is left out. */
export function LabeledValues({ entries, columnCount }: LabeledValuesProps) {
  const columnSize: ViewStyle = columnCount
    ? { minWidth: `${Math.floor(100 / columnCount)}%` }
    : { flexGrow: 1 };
  return (
    <Row canWrap align="flex-start" style={styles.row}>
      {Object.entries(entries)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Column key={label} style={[styles.column, columnSize]}>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
            <Text>{value}</Text>
          </Column>
        ))}
    </Row>
  );
}
