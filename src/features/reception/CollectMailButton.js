import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import { WriteButton, WriteFeedback } from '../../shared/ui';
import { useCollectMailMutation } from './api';

export function CollectMailButton({ alertId, ...buttonProps }) {
  const { t } = useTranslation();
  const collection = useWrite(useCollectMailMutation(), {
    successMessage: t('reception.mail.collected'),
  });
  return (
    <>
      <WriteButton
        write={collection}
        icon="check"
        label={t('reception.mail.collect')}
        onPress={() => collection.submit({ id: alertId })}
        {...buttonProps}
      />
      <WriteFeedback write={collection} />
    </>
  );
}
