import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 760;

/** How many cards fit side by side on an administration screen. */
export function useColumnCount(): 1 | 2 {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}
