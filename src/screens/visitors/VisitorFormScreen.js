import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useGetVisitorQuery } from '../../features/visitors/api';
import { VisitorForm } from '../../features/visitors/VisitorForm';
import { QueryContent, Screen, ScrollBody } from '../../shared/ui';

/** Takes `visitorId` to change a visit, or `expectedAt` (a booking's start) to prefill a new one. */
export function VisitorFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const targetMember = useTargetMember();
  const { visitorId, expectedAt = '' } = route.params ?? {};
  const query = useGetVisitorQuery({ id: visitorId }, { skip: !visitorId });

  if (visitorId && !query.currentData) {
    return (
      <Screen title={t('visitors.edit')}>
        <ScrollBody>
          <QueryContent query={query} errorTitle={t('visitors.form.error')} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <VisitorForm
      visitor={query.currentData}
      expectedAt={isValid(parseISO(expectedAt)) ? expectedAt : undefined}
      onSaved={() => navigation.popTo('Visitors', targetMember.params)}
    />
  );
}
