import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

// One family per weight, and no fontWeight: Android would fall back to the system font.
export const fontAssets = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
  'Inter-ExtraBold': require('../../assets/fonts/Inter-ExtraBold.ttf'),
  ...MaterialCommunityIcons.font,
};

export const textVariants = {
  display: { fontFamily: 'Inter-ExtraBold', fontSize: 52, lineHeight: 62, letterSpacing: -1.5 },
  figure: { fontFamily: 'Inter-ExtraBold', fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: 'Inter-ExtraBold', fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  header: { fontFamily: 'Inter-Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  section: { fontFamily: 'Inter-Bold', fontSize: 16, lineHeight: 22 },
  input: { fontFamily: 'Inter-Regular', fontSize: 16 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 12, lineHeight: 16 },
  narrowTab: { fontFamily: 'Inter-SemiBold', fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
  badge: { fontFamily: 'Inter-SemiBold', fontSize: 12, lineHeight: 16 },
};
