import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { createStyleHook, radius, useTheme } from '../../shared/theme';
import { InlineBanner } from '../../shared/ui';
import { useDownloadMailPhotoMutation } from './photoDownload';

export function MailPhoto({ alertId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [downloadPhoto, { data: uri, isError }] = useDownloadMailPhotoMutation();

  useEffect(() => {
    const request = downloadPhoto({ id: alertId });
    return () => request.reset();
  }, [alertId, downloadPhoto]);

  if (isError) {
    return (
      <InlineBanner
        tone="orange"
        icon="image-off-outline"
        message={t('alerts.mail.photoError')}
        action={{ label: t('common.retry'), onPress: () => downloadPhoto({ id: alertId }) }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          accessible
          aria-label={t('alerts.mail.photo')}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  frame: {
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: tones.neutral.fill,
  },
}));
