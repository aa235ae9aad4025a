import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import { InlineBanner, Row, WriteButton, WriteFeedback } from '../../shared/ui';
import { buildReplyBadge, REPLIES } from './alertLabels';
import { useReplyToAlertMutation } from './api';

/**
 * The one-tap replies to a waiting visitor, or the reply that was sent.
 * @param {{ alert: import('../../shared/api').Schemas['AlertRead'] }} props
 */
export function VisitorReply({ alert }) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const [selectedReply, setSelectedReply] = useState(null);
  const write = useWrite(useReplyToAlertMutation(), {
    successMessage: t('alerts.replySent'),
    onSuccess: () => setIsChanging(false),
  });

  function sendReply(reply) {
    setSelectedReply(reply);
    write.submit({ id: alert.id, body: { reply } });
  }

  if (alert.reply && !isChanging) {
    return (
      <InlineBanner
        tone="green"
        icon="check-circle-outline"
        title={buildReplyBadge(alert.reply).label}
        message={t('alerts.replied')}
        action={{ label: t('common.change'), onPress: () => setIsChanging(true) }}
      />
    );
  }
  return (
    <>
      <Row gap="sm" isWrapping>
        {REPLIES.map((reply, index) => (
          <WriteButton
            key={reply}
            isCompact
            isFlexible
            variant={index === 0 ? 'primary' : 'tonal'}
            label={buildReplyBadge(reply).label}
            isLoading={write.isPending && reply === selectedReply}
            disabled={write.isPending && reply !== selectedReply}
            onPress={() => sendReply(reply)}
          />
        ))}
      </Row>
      <WriteFeedback write={write} />
    </>
  );
}
