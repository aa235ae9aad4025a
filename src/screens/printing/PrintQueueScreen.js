import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrintJobPages } from '../../features/printing/api';
import { PageCountSheet } from '../../features/printing/PageCountSheet';
import { PrintQueueCard } from '../../features/printing/PrintQueueCard';
import { RejectionSheet } from '../../features/printing/RejectionSheet';
import { useQueueCounts } from '../../features/queues/hooks';
import { QueueScreen } from '../../features/queues/QueueScreen';
import { useEnumParam } from '../../shared/hooks/useEnumParam';

const VIEWS = ['pending', 'ready', 'done_today'];

export function PrintQueueScreen() {
  const { t } = useTranslation();
  const [view, setView] = useEnumParam('view', VIEWS);
  const [pageCountProps, setPageCountProps] = useState(null);
  const [jobToReject, setJobToReject] = useState(null);
  const { pendingPrintJobCount, readyPrintJobCount } = useQueueCounts();
  const query = usePrintJobPages({ view });
  return (
    <QueueScreen
      title={t('printing.queue.title')}
      counts={{ pending: pendingPrintJobCount, ready: readyPrintJobCount, done_today: null }}
      view={view}
      onViewChange={setView}
      query={query}
      renderItem={(job) => (
        <PrintQueueCard
          key={job.id}
          job={job}
          onEnterPages={(nextState) => setPageCountProps({ job, nextState })}
          onReject={() => setJobToReject(job)}
        />
      )}
      empty={{
        icon: 'printer-outline',
        tone: 'purple',
        title: t(`printing.queue.empty.${view}.title`),
        message: t(`printing.queue.empty.${view}.message`),
      }}
      errorTitle={t('printing.error')}
    >
      {pageCountProps && (
        <PageCountSheet {...pageCountProps} onClose={() => setPageCountProps(null)} />
      )}
      {jobToReject && <RejectionSheet job={jobToReject} onClose={() => setJobToReject(null)} />}
    </QueueScreen>
  );
}
