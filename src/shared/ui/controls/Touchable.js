import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shrinks and dims slightly while it is pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
