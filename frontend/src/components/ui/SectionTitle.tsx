import { StyleSheet } from 'react-native';

import { metrics } from '@/constants/theme';

import { Text } from './Text';

const styles = StyleSheet.create({ title: { paddingLeft: metrics.cardPadding } });

/** The heading above a group of cards, aligned with their content. */
export function SectionTitle({ title, marginTop }: { title: string; marginTop?: number }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="subtitle"
      weight="semibold"
      style={[styles.title, { marginTop }]}
    >
      {title}
    </Text>
  );
}
