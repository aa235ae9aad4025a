import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_WIDTH_FOR_ICONS = 220;

/** False at the largest font scales, where a row's text needs the width of its icon. */
export function useHasRowIcons() {
  return useScaledWindowWidth() >= MIN_WIDTH_FOR_ICONS;
}
