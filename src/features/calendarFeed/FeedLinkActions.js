import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/config/services';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { useShowSnackbar } from '../../shared/state/snackbar';
import { Button, Card, Column, ConfirmedAction, Text, WriteFeedback } from '../../shared/ui';
import { useRevokeCalendarFeedMutation } from './api';

export function FeedLinkActions({ url }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const openUrl = useOpenUrl();
  const showSnackbar = useShowSnackbar();
  const revokeMutation = useRevokeCalendarFeedMutation();

  async function copyLink() {
    await clipboard.copyText(url);
    showSnackbar(t('calendarFeed.copied'));
  }

  return (
    <>
      <Button
        icon="calendar-plus"
        label={t('calendarFeed.subscribe')}
        // An https address would import the events once; webcal subscribes to them.
        onPress={() => openUrl(url.replace(/^https?:/, 'webcal:'))}
      />
      <Card>
        <Column gap="xs">
          <Text variant="bodyStrong">{t('calendarFeed.otherTitle')}</Text>
          <Text variant="secondary">{t('calendarFeed.otherMessage')}</Text>
        </Column>
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('calendarFeed.copy')}
          onPress={copyLink}
        />
      </Card>
      <WriteFeedback />
      <ConfirmedAction
        mutation={revokeMutation}
        label={t('calendarFeed.revoke.action')}
        title={t('calendarFeed.revoke.title')}
        consequence={t('calendarFeed.revoke.message')}
        dismissLabel={t('calendarFeed.revoke.dismiss')}
        successMessage={t('calendarFeed.revoke.success')}
      />
    </>
  );
}
