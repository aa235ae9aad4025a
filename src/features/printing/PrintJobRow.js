import { useTranslation } from 'react-i18next';
import { formatCents, formatDay, joinDetails, joinLines } from '../../shared/format';
import { FileRow } from '../files/FileRow';
import { buildPrintJobBadge, formatPrintQuantity } from './printJobLabels';

/**
 * A print job in a member's list.
 * @param {{ job: import('../../shared/api').Schemas['MemberPrintJobRead'] }} props
 */
export function PrintJobRow({ job, today }) {
  const { t } = useTranslation();
  const price = job.pages ? formatCents(job.priceCents) : t('printing.list.pricePending');
  const outcome = joinDetails(formatDay(job.createdAt, today), job.reason ?? price);
  return (
    <FileRow
      fileType={job.fileType}
      title={job.fileName}
      subtitle={joinLines(formatPrintQuantity(job), outcome)}
      badge={buildPrintJobBadge(job)}
    />
  );
}
