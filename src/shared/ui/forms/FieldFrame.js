import { View } from 'react-native';
import { createStyleHook, radius, spacing } from '../../theme';
import { Text } from '../display/Text';

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="secondary" color="error">
          {errorMessage}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}

export const useFieldStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
}));
