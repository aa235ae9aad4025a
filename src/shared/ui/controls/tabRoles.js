import { Platform } from 'react-native';

// React Native maps 'tab' and 'tablist' to no iOS trait. There, tabs are buttons in a 'tabbar'.
const IS_IOS = Platform.OS === 'ios';

export const TAB_ROLE = IS_IOS ? 'button' : 'tab';

export const TAB_LIST_PROPS = {
  ...(IS_IOS ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }),
  // View flattening would otherwise move the tabs out of their native container.
  collapsable: false,
};
