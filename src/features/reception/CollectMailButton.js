import { useTranslation } from 'react-i18next';
import { NextStateButton } from '../queues/NextStateButton';
import { useCollectMailMutation } from './api';

export function CollectMailButton({ alertId, ...buttonProps }) {
  const { t } = useTranslation();
  const mutation = useCollectMailMutation();
  return (
    <NextStateButton
      mutation={mutation}
      args={{ id: alertId }}
      icon="check"
      label={t('reception.mail.collect')}
      successMessage={t('reception.mail.collected')}
      {...buttonProps}
    />
  );
}
