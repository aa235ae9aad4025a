import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_TWO_COLUMN_WIDTH = 300;

/** True when the font scale leaves no room for two columns of text. */
export function useIsLargeText() {
  return useScaledWindowWidth() < MIN_TWO_COLUMN_WIDTH;
}
