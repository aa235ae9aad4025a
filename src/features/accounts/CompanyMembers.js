import { useTranslation } from 'react-i18next';
import { Button, QueryContent, RowGroup, SectionHeader, Text } from '../../shared/ui';
import { useMemberPages } from '../members/api';
import { AccountRow } from './AccountRow';

export function CompanyMembers({ companyId }) {
  const { t } = useTranslation();
  const query = useMemberPages({ companyId });
  return (
    <>
      <SectionHeader title={t('accounts.members.title')} />
      <QueryContent query={query} errorTitle={t('members.error')} skeletonRowCount={2}>
        {() =>
          query.items.length === 0 ? (
            <Text color="textSecondary">{t('accounts.companies.noMembers')}</Text>
          ) : (
            <RowGroup>
              {query.items.map((member) => (
                <AccountRow key={member.id} member={member} subtitle={member.phone} />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('accounts.companies.moreMembers')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
