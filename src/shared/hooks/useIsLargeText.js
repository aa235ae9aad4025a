import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 300;

/** True when the font scale leaves no room for two columns of text. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
