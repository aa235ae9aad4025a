import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../features/members/MemberRow';
import { useDeletionRequestPages } from '../../features/privacy/api';
import { QueryList, Screen } from '../../shared/ui';

export function DeletionRequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDeletionRequestPages();
  return (
    <Screen title={t('privacy.requests.title')} query={query}>
      <QueryList
        query={query}
        renderItem={(member) => (
          <MemberRow
            member={member}
            onPress={() => navigation.navigate('MemberDeletion', { memberId: member.id })}
          />
        )}
        empty={{
          icon: 'shield-check-outline',
          tone: 'green',
          title: t('privacy.requests.emptyTitle'),
          message: t('privacy.requests.emptyMessage'),
        }}
        errorTitle={t('privacy.requests.error')}
      />
    </Screen>
  );
}
