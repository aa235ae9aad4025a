import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../format';
import { useHasRowIcons } from '../../hooks/useHasRowIcons';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['blue', 'green', 'orange', 'purple', 'pink'];

function useDiameter(size) {
  const defaultSize = useIsNarrowWindow() ? 34 : 40;
  return size ?? defaultSize;
}

function Circle({ size, fill, children }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      {children}
    </View>
  );
}

export function IconCircle({ icon, tone = 'blue', size }) {
  const diameter = useDiameter(size);
  const { fill, text } = useTheme().tones[tone];
  return (
    <Circle size={diameter} fill={fill}>
      <Icon name={icon} size={diameter / 2} color={text} />
    </Circle>
  );
}

/** A person's initials, in a tone that is stable for the name. Without `size` it is a row's icon. */
export function Avatar({ name, size }) {
  const diameter = useDiameter(size);
  const hasRowIcons = useHasRowIcons();
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  const { fill, text } = useTheme().tones[AVATAR_TONES[checksum % AVATAR_TONES.length]];
  if (!size && !hasRowIcons) return null;
  return (
    <Circle size={diameter} fill={fill}>
      <Text variant={diameter > 48 ? 'title' : 'bodyStrong'} color={text} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
