import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../shared/hooks/useWrite';
import { ConfirmActions, InlineBanner, SegmentedControl } from '../../../shared/ui';
import { useCancelFollowingReservationsMutation, usePreviewSeriesCancellationQuery } from '../api';
import { CancellationStep } from '../CancellationStep';
import { CostQueryContent } from '../CostQueryContent';
import { formatCostTotal } from '../reservationLabels';

const SCOPES = ['single', 'following'];
const BANNER_PROPS = {
  late: { tone: 'orange', icon: 'alert-outline' },
  free: { tone: 'green', icon: 'check-circle-outline' },
};

function CostTotalBanner({ kind, total }) {
  const { t } = useTranslation();
  if (total.reservationCount === 0) return null;
  return (
    <InlineBanner
      {...BANNER_PROPS[kind]}
      title={t(`series.cancel.${kind}.title`, { count: total.reservationCount })}
      message={t(`series.cancel.${kind}.message`, { cost: formatCostTotal(total) })}
    />
  );
}

function FollowingCancellationStep({ reservation: { id }, onClose }) {
  const { t } = useTranslation();
  const query = usePreviewSeriesCancellationQuery({ id });
  const cancellation = useWrite(useCancelFollowingReservationsMutation(), {
    successMessage: t('series.cancel.success'),
    onSuccess: onClose,
  });
  return (
    <CostQueryContent query={query}>
      {({ free, late }) => (
        <>
          <CostTotalBanner kind="late" total={late} />
          <CostTotalBanner kind="free" total={free} />
          <ConfirmActions
            write={cancellation}
            confirmLabel={t('series.cancel.action', {
              count: free.reservationCount + late.reservationCount,
            })}
            dismissLabel={t('series.cancel.dismiss')}
            onConfirm={() => cancellation.submit({ id, expectedLateCount: late.reservationCount })}
            onClose={onClose}
          />
        </>
      )}
    </CostQueryContent>
  );
}

export function SeriesCancellationStep(props) {
  const { t } = useTranslation();
  const [scope, setScope] = useState('single');
  const Step = scope === 'single' ? CancellationStep : FollowingCancellationStep;
  return (
    <>
      <SegmentedControl
        options={SCOPES.map((value) => ({ value, label: t(`series.cancel.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <Step {...props} />
    </>
  );
}
