import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';

const styles = StyleSheet.create({
  row: { columnGap: 16 },
  column: { flexGrow: 1, flexShrink: 1 },
});

/** Label-over-value columns that wrap. An entry without a value is left out. */
export function LabeledValues({ entries }: { entries: Record<string, string | null | undefined> }) {
  return (
    <Row canWrap align="flex-start" style={styles.row}>
      {Object.entries(entries)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Column key={label} style={styles.column}>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
            <Text>{value}</Text>
          </Column>
        ))}
    </Row>
  );
}
