import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { radius, spacing, useTheme } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Column, Row } from './Stack';

/** A tab has a large title; a stack screen has a Back button. */
function TitleBar({ title, subtitle, actions, color = 'text' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = navigation.getState().type === 'tab';
  const isNarrow = useIsNarrowWindow();
  return (
    <Row gap="sm" style={styles.titleBar}>
      {!isTab && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color={color}
          style={styles.back}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column isFlexible>
        <Text
          role="heading"
          variant={isTab && !isNarrow ? 'title' : 'header'}
          color={color}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

function FocusedStatusBar({ isLight }) {
  return useIsFocused() && <StatusBar style={isLight ? 'light' : 'dark'} />;
}

export function ScreenHeader(props) {
  const { top } = useSafeAreaInsets();
  const { dark } = useTheme();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <FocusedStatusBar isLight={dark} />
      <TitleBar {...props} />
    </View>
  );
}

/** Text in `children` uses the `onHeader` colour. */
export function GradientHeader({ title, actions, children }) {
  const { top } = useSafeAreaInsets();
  const { headerGradient } = useTheme();
  return (
    <LinearGradient
      colors={headerGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, styles.gradient, { paddingTop: top + (title ? 0 : spacing.lg) }]}
    >
      <FocusedStatusBar isLight />
      {Boolean(title) && <TitleBar title={title} actions={actions} color="onHeader" />}
      <Column gap="md">{children}</Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  gradient: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  titleBar: { minHeight: 60, paddingVertical: spacing.sm },
  back: { marginLeft: -10, marginRight: -spacing.xs },
});
