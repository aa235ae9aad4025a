import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import { useCurrentMember } from '../../shared/state/session';
import {
  Card,
  CardHeader,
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
      <CardHeader
        leading={<IconCircle icon="account-remove-outline" tone="red" />}
        title={deletionRequested ? t('privacy.request.pendingTitle') : t('privacy.request.title')}
        subtitle={t('privacy.request.message')}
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
          consequence={t('privacy.request.consequence')}
          successMessage={t('privacy.request.sent')}
        />
      )}
    </Card>
  );
}
