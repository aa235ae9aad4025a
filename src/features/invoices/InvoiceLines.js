import { useTranslation } from 'react-i18next';
import { formatCents, formatDate, joinDetails } from '../../shared/format';
import { ListRow, RowGroup } from '../../shared/ui';

/** @param {{ lines: import('../../shared/api').Schemas['ChargeRead'][] }} props */
export function InvoiceLines({ lines }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {lines.map((line) => (
        <ListRow
          key={line.id}
          title={line.label}
          subtitle={joinDetails(
            formatDate(line.occurredAt, 'short'),
            line.kindLabel,
            line.isCoveredByPackage && t('statement.coveredByPackage'),
          )}
          value={formatCents(line.amountCents)}
        />
      ))}
    </RowGroup>
  );
}
