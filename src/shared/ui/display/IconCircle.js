import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../format';
import { radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['blue', 'green', 'orange', 'purple', 'pink'];
const DEFAULT_SIZE = 40;

function Circle({ size, fill, children }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      {children}
    </View>
  );
}

export function IconCircle({ icon, tone = 'blue', size = DEFAULT_SIZE }) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <Circle size={size} fill={fill}>
      <Icon name={icon} size={size / 2} color={text} />
    </Circle>
  );
}

/** A person's initials, in a tone that is stable for the name. */
export function Avatar({ name, size = DEFAULT_SIZE }) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  const { fill, text } = useTheme().tones[AVATAR_TONES[checksum % AVATAR_TONES.length]];
  return (
    <Circle size={size} fill={fill}>
      <Text variant={size > 48 ? 'title' : 'bodyStrong'} color={text} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
