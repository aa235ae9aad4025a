import { useTranslation } from 'react-i18next';
import { useShareDownloadMutation } from '../../shared/api/download';
import { useWrite } from '../../shared/hooks/useWrite';
import { useCurrentMember } from '../../shared/state/session';
import {
  Card,
  Column,
  ConfirmedAction,
  Icon,
  IconCircle,
  InlineBanner,
  Row,
  Text,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { useRequestDeletionMutation, useWithdrawDeletionRequestMutation } from './api';

const DELETION_STEPS = ['settle', 'erase', 'retain'];

function CardHeading({ icon, tone, title, message }) {
  return (
    <Row>
      <IconCircle icon={icon} tone={tone} />
      <Column isFlexible>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="secondary">{message}</Text>
      </Column>
    </Row>
  );
}

export function DataExportCard() {
  const { t } = useTranslation();
  const download = useWrite(useShareDownloadMutation());
  return (
    <Card>
      <CardHeading
        icon="folder-account-outline"
        title={t('privacy.export.title')}
        message={t('privacy.export.message')}
      />
      <WriteFeedback write={download} />
      <WriteButton
        write={download}
        icon="tray-arrow-down"
        label={t('privacy.export.action')}
        onPress={() =>
          download.submit({ url: '/me/export', fileName: t('privacy.export.fileName') })
        }
      />
    </Card>
  );
}

function RequestWithdrawal() {
  const { t } = useTranslation();
  const withdrawal = useWrite(useWithdrawDeletionRequestMutation(), {
    successMessage: t('privacy.request.withdrawn'),
  });
  return (
    <>
      <InlineBanner
        tone="orange"
        icon="clock-outline"
        title={t('privacy.request.pendingTitle')}
        message={t('privacy.request.pendingMessage')}
      />
      <WriteFeedback write={withdrawal} />
      <WriteButton
        write={withdrawal}
        variant="tonal"
        label={t('privacy.request.withdraw')}
        onPress={withdrawal.submit}
      />
    </>
  );
}

export function DeletionRequestCard() {
  const { t } = useTranslation();
  const { deletionRequested } = useCurrentMember();
  const requestMutation = useRequestDeletionMutation();
  return (
    <Card>
      <CardHeading
        icon="account-remove-outline"
        tone="red"
        title={t('privacy.request.title')}
        message={t('privacy.request.message')}
      />
      {DELETION_STEPS.map((step, index) => (
        <Row key={step} align="flex-start">
          <Icon name={`numeric-${index + 1}-circle-outline`} />
          <Column isFlexible>
            <Text>{t(`privacy.request.steps.${step}`)}</Text>
          </Column>
        </Row>
      ))}
      {deletionRequested ? (
        <RequestWithdrawal />
      ) : (
        <ConfirmedAction
          mutation={requestMutation}
          label={t('privacy.request.action')}
          title={t('privacy.request.confirmTitle')}
          consequence={t('privacy.request.pendingMessage')}
          successMessage={t('privacy.request.sent')}
        />
      )}
    </Card>
  );
}
