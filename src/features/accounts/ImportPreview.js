import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../shared/api/apiError';
import { joinDetails, joinLines } from '../../shared/format';
import { InlineBanner, ListRow, RowGroup, SectionHeader, SwitchRow, Text } from '../../shared/ui';

function OmittedRowCount({ count }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Text variant="secondary" align="center">
      {t('accounts.import.moreRows', { count })}
    </Text>
  );
}

/** Why a file was refused: each invalid row with its line, or one message about the file. */
export function ImportErrors({ error }) {
  const { t } = useTranslation();
  if (!error.rowErrors) return <InlineBanner tone="red" title={getErrorMessage(error)} />;
  return (
    <>
      <InlineBanner
        tone="red"
        title={t('accounts.import.invalidRows', { count: error.rowErrorCount })}
        message={t('accounts.import.invalidRowsHint')}
      />
      <RowGroup>
        {error.rowErrors.map(({ line, message }) => (
          <ListRow key={line} title={t('accounts.import.line', { line })} subtitle={message} />
        ))}
      </RowGroup>
      <OmittedRowCount count={error.rowErrorCount - error.rowErrors.length} />
    </>
  );
}

/** @param {{ result: import('../../shared/api').Schemas['MemberImportRead'] }} props */
export function ImportPreview({ result, shouldInvite, onShouldInviteChange }) {
  const { t } = useTranslation();
  const { newMemberCount, existingMemberCount, newCompanyCount, ignoredColumns, previewRows } =
    result;
  return (
    <>
      <InlineBanner
        tone={newMemberCount > 0 ? 'green' : 'blue'}
        icon="account-multiple-check-outline"
        title={t('accounts.import.newMembers', { count: newMemberCount })}
        message={joinLines(
          newCompanyCount > 0 && t('accounts.import.newCompanies', { count: newCompanyCount }),
          existingMemberCount > 0 && t('accounts.import.existing', { count: existingMemberCount }),
        )}
      />
      {ignoredColumns.length > 0 && (
        <InlineBanner
          tone="orange"
          message={t('accounts.import.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        />
      )}
      {newMemberCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('accounts.import.invite')}
            subtitle={shouldInvite ? t('accounts.import.inviteOn') : t('accounts.import.inviteOff')}
            value={shouldInvite}
            onChange={onShouldInviteChange}
          />
        </RowGroup>
      )}
      <SectionHeader title={t('accounts.import.preview')} />
      <RowGroup>
        {previewRows.map((row) => (
          <ListRow
            key={row.line}
            title={row.name}
            subtitle={joinLines(row.email, joinDetails(row.phone, row.company))}
            badge={!row.isNew && { label: t('accounts.import.skipped') }}
          />
        ))}
      </RowGroup>
      <OmittedRowCount count={newMemberCount + existingMemberCount - previewRows.length} />
    </>
  );
}
