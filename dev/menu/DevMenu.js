import { useState } from 'react';
import { Pressable } from 'react-native';
import { createStyleHook } from '../../src/shared/theme';
import { BottomSheet, Icon } from '../../src/shared/ui';
import { AccountSwitcher } from './AccountSwitcher';
import { PushBanner } from './PushBanner';
import { PushPermissionSwitch } from './PushPermissionSwitch';
import { SentEmails } from './SentEmails';
import { ServerSwitches } from './ServerSwitches';

/** The handle fits inside the screens' 16-point side padding, so it covers no control. */
export function DevMenu() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        testID="dev-menu"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="wrench" size={10} color="background" />
      </Pressable>
      <PushBanner />
      {isOpen && (
        <BottomSheet title="Dev menu" onClose={closeMenu}>
          <AccountSwitcher onSwitch={closeMenu} />
          <ServerSwitches />
          <PushPermissionSwitch onSwitch={closeMenu} />
          <SentEmails />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  handle: {
    position: 'absolute',
    top: '62%',
    right: 0,
    width: 14,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 7,
    borderBottomLeftRadius: 7,
    opacity: 0.6,
    backgroundColor: tones.neutral.solid,
  },
}));
