import { useWindowDimensions } from 'react-native';

/** Returns the width of a window that would hold as much text at a font scale of 1. */
export function useScaledWindowWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
