import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList 2.0 throws "index out of bounds" when a layout event arrives for a cell that a
 * shrinking list has removed. This cell passes events only to its current handler.
 */
export function ListCell({ onLayout, index: _index, ...viewProps }) {
  const currentHandler = useRef(null);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
