import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { usePrintJobPages } from '../../features/printing/api';
import { PrintForm } from '../../features/printing/PrintForm';
import { PrintJobRow } from '../../features/printing/PrintJobRow';
import { useOfficeToday } from '../../shared/state/clock';
import { useCurrentMember } from '../../shared/state/session';
import { QueryList, Screen, SectionHeader } from '../../shared/ui';

export function PrintScreen() {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { memberId, subtitle } = useTargetMember();
  const currentMember = useCurrentMember();
  const query = usePrintJobPages({ memberId: memberId ?? currentMember.id });
  return (
    <Screen title={t('printing.title')} subtitle={subtitle} query={query}>
      <QueryList
        query={query}
        header={
          <>
            <PrintForm memberId={memberId} />
            <SectionHeader
              title={memberId ? t('printing.list.memberTitle') : t('printing.list.title')}
            />
          </>
        }
        renderItem={(job) => <PrintJobRow job={job} today={today} />}
        empty={{
          icon: 'printer-outline',
          tone: 'purple',
          title: t('printing.list.emptyTitle'),
          message: t('printing.list.emptyMessage'),
        }}
        errorTitle={t('printing.error')}
      />
    </Screen>
  );
}
