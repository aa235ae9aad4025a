import { useImperativeHandle, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { useMaxFontScale } from '../../theme/fontScale';
import { useSheetAutoFocus } from '../sheets/useSheetAutoFocus';
import { useFieldStyles } from './FieldFrame';

/** A bordered TextInput, with optional `leading` and `trailing` elements. */
export function InputBox({ ref, leading, trailing, isInvalid, autoFocus, onBlur, ...inputProps }) {
  const { colors, dark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const maxFontScale = useMaxFontScale('input');
  const inputRef = useRef(null);
  const focusesOnMount = useSheetAutoFocus(inputRef, autoFocus);
  useImperativeHandle(ref, () => inputRef.current, []);
  return (
    <View
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focusedBox,
        isInvalid && fieldStyles.invalidBox,
      ]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        autoFocus={focusesOnMount}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontScale}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fonts }) => ({
  input: {
    ...fonts.input,
    flex: 1,
    minWidth: 0,
    // Android would otherwise add its theme's padding.
    paddingHorizontal: 0,
    paddingVertical: 14,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
}));
