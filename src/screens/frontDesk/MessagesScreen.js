import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '../../features/alerts/alertLabels';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useMessagePages } from '../../features/messages/api';
import { MessageCard } from '../../features/messages/MessageCard';
import { useSearch } from '../../shared/hooks/useSearch';
import { useOfficeToday } from '../../shared/state/clock';
import { QueryList, Screen, SearchField } from '../../shared/ui';

export function MessagesScreen() {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { memberId, subtitle } = useTargetMember();
  const { searchQuery, searchFieldProps, clearSearch } = useSearch();
  const query = useMessagePages({ q: searchQuery, memberId });
  const noMatch = {
    icon: 'magnify',
    tone: 'neutral',
    title: t('messages.noMatch'),
    action: { variant: 'tonal', label: t('messages.showAll'), onPress: clearSearch },
  };
  const noMessages = {
    ...ENTRY_ICONS.message,
    title: t('messages.empty.title'),
    message: t('messages.empty.message'),
  };
  return (
    <Screen
      title={t('messages.title')}
      subtitle={subtitle}
      query={query}
      toolbar={<SearchField label={t('messages.search')} {...searchFieldProps} />}
    >
      <QueryList
        query={query}
        isCard={() => true}
        renderItem={(message) => <MessageCard message={message} today={today} />}
        empty={searchQuery ? noMatch : noMessages}
        errorTitle={t('messages.error')}
      />
    </Screen>
  );
}
