import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 200;

/** True when large text leaves room for only a word or two on each line of the window. */
export function useHasShortLines(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
