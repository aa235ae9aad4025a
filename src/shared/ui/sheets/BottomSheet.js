import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStyleHook, radius, spacing } from '../../theme';
import { FixedAreaFontScale, FullFontScale } from '../../theme/fontScale';
import { useAnimation } from '../../theme/motion';
import { Text } from '../display/Text';
import { useWindowInsets } from '../layout/insets';
import { SheetSnackbar } from '../states/Snackbar';
import { SheetShownContext } from './useSheetAutoFocus';
import { ParentSheetIdContext, useSheetPresentation } from './useSheetPresentation';

const DISMISS_DISTANCE = 80;

/** A sheet is open while it is mounted. The backdrop, a drag down and Android Back close it. */
export function BottomSheet({ title, subtitle, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useWindowInsets();
  const { id, isVisible } = useSheetPresentation(onClose);
  const [isShown, setIsShown] = useState(false);
  const slideInAnimation = useAnimation('slideIn');
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.backdrop} onAccessibilityEscape={() => onClose()}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.frame, { paddingTop: top + 44 }]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onClose()}
            style={styles.closeArea}
          />
          <Animated.View style={[styles.shrinkable, slideInAnimation]}>
            <Animated.View style={[styles.sheet, dragStyle]}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.header}>
                  <View style={styles.handle} />
                  <FixedAreaFontScale>
                    <Text role="heading" variant="header">
                      {title}
                    </Text>
                    {Boolean(subtitle) && <Text color="textSecondary">{subtitle}</Text>}
                  </FixedAreaFontScale>
                </View>
              </GestureDetector>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
              >
                <ParentSheetIdContext value={id}>
                  <SheetShownContext value={isShown}>
                    <FullFontScale>{children}</FullFontScale>
                  </SheetShownContext>
                </ParentSheetIdContext>
              </ScrollView>
            </Animated.View>
          </Animated.View>
        </KeyboardAvoidingView>
        <SheetSnackbar sheetId={id} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end' },
  closeArea: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
  shrinkable: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
