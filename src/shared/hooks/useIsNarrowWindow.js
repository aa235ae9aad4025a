import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on a larger one whose font scale leaves as little room for text. */
export function useIsNarrowWindow() {
  return useScaledWindowWidth() < MIN_REGULAR_WIDTH;
}
