import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/config/services';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { useWrite } from '../../shared/hooks/useWrite';
import { useShowSnackbar } from '../../shared/state/snackbar';
import { Button, Card, Column, ConfirmSheet, Text, WriteButton } from '../../shared/ui';
import { useRevokeCalendarFeedMutation } from './api';

function RevocationSheet({ onClose }) {
  const { t } = useTranslation();
  const revocation = useWrite(useRevokeCalendarFeedMutation(), {
    successMessage: t('calendarFeed.revoke.success'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('calendarFeed.revoke.title')}
      subtitle={t('calendarFeed.revoke.message')}
      write={revocation}
      confirmLabel={t('calendarFeed.revoke.action')}
      onConfirm={revocation.submit}
      onClose={onClose}
    />
  );
}

export function FeedLinkActions({ url }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const openUrl = useOpenUrl();
  const showSnackbar = useShowSnackbar();
  const [isRevoking, setIsRevoking] = useState(false);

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
      <WriteButton
        variant="plainDanger"
        label={t('calendarFeed.revoke.action')}
        onPress={() => setIsRevoking(true)}
      />
      {isRevoking && <RevocationSheet onClose={() => setIsRevoking(false)} />}
    </>
  );
}
