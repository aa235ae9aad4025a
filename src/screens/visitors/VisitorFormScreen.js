import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useGetVisitorQuery } from '../../features/visitors/api';
import { VisitorForm } from '../../features/visitors/VisitorForm';
import { RecordLoader } from '../../shared/ui';

/** Takes `visitorId` to change a visit, or `expectedAt` (a booking's start) to prefill a new one. */
export function VisitorFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const targetMember = useTargetMember();
  const { visitorId, expectedAt = '' } = route.params ?? {};
  const query = useGetVisitorQuery({ id: visitorId }, { skip: !visitorId });

  return (
    <RecordLoader query={query} title={t('visitors.edit')} errorTitle={t('visitors.form.error')}>
      {(visitor) => (
        <VisitorForm
          visitor={visitor}
          expectedAt={isValid(parseISO(expectedAt)) ? expectedAt : undefined}
          onSaved={() => navigation.popTo('Visitors', targetMember.params)}
        />
      )}
    </RecordLoader>
  );
}
