import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useShareDownloadMutation } from '../../shared/api/download';
import { formatCents, getFirstName } from '../../shared/format';
import { useSnackbarWrite } from '../../shared/hooks/useSnackbarWrite';
import { useIsOnline } from '../../shared/state/network';
import { useTheme } from '../../shared/theme';
import { Icon, QuotedNote, Row, RowCard, StatusBadge, Text, WriteButton } from '../../shared/ui';
import { FileRow } from '../files/FileRow';
import { NextStateButton } from '../queues/NextStateButton';
import { QueueCard } from '../queues/QueueCard';
import { useUpdatePrintJobMutation } from './api';
import { buildPrintJobBadge, formatPrintQuantity } from './printJobLabels';

const NEXT_STEPS = {
  sent: { state: 'printing', successKey: 'printing.queue.started' },
  printing: { state: 'ready', successKey: 'printing.queue.markedReady' },
  ready: { state: 'collected', successKey: 'queues.charged' },
};

function PrintFile({ job, isDeleted }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const download = useSnackbarWrite(useShareDownloadMutation());
  const downloadProps = {
    accessibilityHint: t('printing.queue.openFile'),
    disabled: !isOnline,
    onPress: () => download.submit({ url: `/print-jobs/${job.id}/file`, fileName: job.fileName }),
    trailing: download.isPending ? (
      <ActivityIndicator color={colors.primary} />
    ) : (
      <Icon name="export-variant" color={isOnline ? 'primary' : 'textSecondary'} />
    ),
  };
  return (
    <RowCard
      row={
        <FileRow
          fileType={job.fileType}
          title={job.fileName}
          subtitle={formatPrintQuantity(job)}
          {...(isDeleted ? {} : downloadProps)}
        />
      }
    >
      <Row gap="sm" isWrapping>
        <StatusBadge
          label={job.color ? t('printing.color') : t('printing.mono')}
          tone={job.color ? 'purple' : 'neutral'}
        />
        <StatusBadge
          label={job.duplex ? t('printing.duplex') : t('printing.simplex')}
          tone={job.duplex ? 'purple' : 'neutral'}
        />
      </Row>
    </RowCard>
  );
}

function PrintJobActions({ job, onEnterPages, onReject }) {
  const { t } = useTranslation();
  const mutation = useUpdatePrintJobMutation();
  const { state, successKey } = NEXT_STEPS[job.state];
  const label = t(`printing.queue.moveTo.${state}`);
  const values = { name: getFirstName(job.memberName), price: formatCents(job.priceCents ?? 0) };
  return (
    <Row gap="sm" isWrapping>
      <WriteButton
        isCompact
        isFlexible
        variant="plain"
        label={t('printing.queue.reject')}
        onPress={onReject}
      />
      <WriteButton
        isCompact
        isFlexible
        variant="tonal"
        label={t('printing.queue.pages')}
        onPress={onEnterPages}
      />
      {state === 'ready' && job.pages === null ? (
        <WriteButton isCompact isFlexible label={label} onPress={() => onEnterPages(state)} />
      ) : (
        <NextStateButton
          mutation={mutation}
          args={{ id: job.id, body: { state } }}
          label={label}
          successMessage={t(successKey, values)}
        />
      )}
    </Row>
  );
}

/**
 * `onEnterPages(nextState)` gets a state if the page count must be entered to reach it.
 * @param {{ job: import('../../shared/api').Schemas['MemberPrintJobRead'] }} props
 */
export function PrintQueueCard({ job, ...actionProps }) {
  const isDone = !NEXT_STEPS[job.state];
  const priceCents = job.state === 'rejected' ? null : job.priceCents;
  return (
    <QueueCard entry={job} priceCents={priceCents} badge={buildPrintJobBadge(job)} isDone={isDone}>
      <PrintFile job={job} isDeleted={isDone} />
      <QuotedNote note={job.note} />
      {job.state === 'rejected' && (
        <Text variant="secondary" color="error">
          {job.reason}
        </Text>
      )}
      {!isDone && <PrintJobActions key={job.state} job={job} {...actionProps} />}
    </QueueCard>
  );
}
