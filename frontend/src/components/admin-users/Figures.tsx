import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/text';

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });

/** Large numbers, each below its label. */
export function Figures({ entries }: { entries: Record<string, number> }) {
  return (
    <Row canWrap gap={12}>
      {Object.entries(entries).map(([label, value]) => (
        <Column key={label} accessible style={styles.figure}>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="title">{formatNumber(value)}</Text>
        </Column>
      ))}
    </Row>
  );
}
