import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useHasShortLines } from './useHasShortLines';

const styles = StyleSheet.create({ icon: { width: 22, textAlign: 'center' } });

/** A row's leading icon; it is omitted when the label needs its width. */
export function RowIcon(props: { name: IconName; color?: ColorName }) {
  return useHasShortLines() ? null : <Icon {...props} style={styles.icon} />;
}
