import { createContext, useContext } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const WindowInsetsContext = createContext(null);

/** Returns the safe area of the whole window, also inside WithoutBottomInset. */
export function useWindowInsets() {
  const insets = useSafeAreaInsets();
  return useContext(WindowInsetsContext) ?? insets;
}

/** Tells `children` that a bar below them already covers the bottom safe area. */
export function WithoutBottomInset({ isEnabled = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <WindowInsetsContext value={useWindowInsets()}>
      <SafeAreaInsetsContext value={isEnabled ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </WindowInsetsContext>
  );
}
