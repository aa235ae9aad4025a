import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../shared/hooks/useDebouncedValue';
import { useIsNarrowWindow } from '../../shared/hooks/useIsNarrowWindow';
import { FieldFrame, IconButton, QueryContent, RowGroup, SearchField, Text } from '../../shared/ui';
import { useListMembersQuery } from './api';
import { MemberRow } from './MemberRow';

const RESULT_COUNT = 5;

function SearchResults({ searchText, onSelect }) {
  const { t } = useTranslation();
  const query = useListMembersQuery({
    q: useDebouncedValue(searchText),
    role: 'member',
    active: true,
    limit: RESULT_COUNT,
  });
  // The previous results stay on screen while the next search loads.
  const currentData = query.isError ? query.currentData : query.data;
  return (
    <QueryContent
      query={{ ...query, currentData }}
      errorTitle={t('members.error')}
      skeletonRowCount={1}
    >
      {({ items }) =>
        items.length === 0 ? (
          <Text variant="secondary">{t('members.noMatch')}</Text>
        ) : (
          <RowGroup>
            {items.map((member) => (
              <MemberRow key={member.id} member={member} onPress={() => onSelect(member)} />
            ))}
          </RowGroup>
        )
      }
    </QueryContent>
  );
}

/** A field that picks one active member by search. `value` is the member, or null. */
export function MemberPicker({ ref, label, value, errorMessage, autoFocus, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [searchText, setSearchText] = useState('');

  function selectMember(member) {
    setSearchText('');
    onChange(member);
  }

  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      {value ? (
        <RowGroup>
          <MemberRow
            member={value}
            {...(isNarrow && { leading: null })}
            {...(!value.isCheckedIn && { badge: { label: t('members.notCheckedIn') } })}
            trailing={
              <IconButton
                icon="close"
                label={t('members.clearSelection')}
                onPress={() => onChange(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <SearchField
          ref={ref}
          label={t('members.searchPlaceholder')}
          value={searchText}
          autoFocus={autoFocus}
          isInvalid={Boolean(errorMessage)}
          onChange={setSearchText}
        />
      )}
      {!value && searchText.trim() !== '' && (
        <SearchResults searchText={searchText} onSelect={selectMember} />
      )}
    </FieldFrame>
  );
}
