import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { useScrollProps } from './useScrollProps';

// Keeps room under the focused field for its error and for the submit button or ActionBar.
const KEYBOARD_CLEARANCE = 120;

export function KeyboardScrollView(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      // The number pads of iOS have no key that closes them.
      keyboardDismissMode="interactive"
      // A hardware keyboard can then scroll content that has no control.
      tabIndex={0}
      {...props}
    />
  );
}

/** The scrolling body of a form or detail screen. With `query`, pulling down refetches it. */
export function ScrollBody({ query, children }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(query);
  return (
    <KeyboardScrollView
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
