import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../features/members/MemberRow';
import { useDeleteMemberMutation, useGetDeletionStatusQuery } from '../../features/privacy/api';
import { DeletionBlockers } from '../../features/privacy/DeletionBlockers';
import {
  ConfirmedAction,
  InlineBanner,
  QueryContent,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
} from '../../shared/ui';

export function MemberDeletionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const args = { id: route.params.memberId };
  const query = useGetDeletionStatusQuery(args);
  const deleteMutation = useDeleteMemberMutation();
  // The screens below this one can show the deleted member.
  const returnToAdmin = () =>
    navigation.reset({ routes: [navigation.getState().routes[0], { name: 'Admin' }] });

  return (
    <Screen title={t('privacy.deletion.title')} query={query}>
      <ScrollBody query={query}>
        <QueryContent query={query} errorTitle={t('privacy.deletion.error')}>
          {({ member, blockers }) => (
            <>
              <RowGroup>
                <MemberRow
                  member={member}
                  badge={
                    member.deletionRequested && {
                      label: t('privacy.deletion.requested'),
                      tone: 'red',
                    }
                  }
                />
              </RowGroup>
              <Text color="textSecondary">{t('privacy.deletion.consequence')}</Text>
              {blockers.length > 0 ? (
                <DeletionBlockers member={member} blockers={blockers} />
              ) : (
                <>
                  <InlineBanner
                    tone="green"
                    icon="check-circle-outline"
                    title={t('privacy.deletion.settledTitle')}
                    message={t('privacy.deletion.settledMessage')}
                  />
                  <ConfirmedAction
                    mutation={deleteMutation}
                    args={args}
                    label={t('privacy.deletion.action')}
                    title={t('privacy.deletion.confirmTitle', { name: member.name })}
                    consequence={t('privacy.deletion.consequence')}
                    successMessage={t('privacy.deletion.success')}
                    onSuccess={returnToAdmin}
                  />
                </>
              )}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
