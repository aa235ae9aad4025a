import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportInstructions } from '../../features/accounts/ImportInstructions';
import { ImportErrors, ImportPreview } from '../../features/accounts/ImportPreview';
import { useMemberImport } from '../../features/accounts/useMemberImport';
import {
  ActionBar,
  LinkButton,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Skeleton,
  WriteButton,
} from '../../shared/ui';

export function MemberImportScreen({ navigation }) {
  const { t } = useTranslation();
  const [shouldInvite, setShouldInvite] = useState(true);
  const { file, preview, confirmation, pickFile, previewFile, confirmImport } = useMemberImport({
    onImported: () => navigation.popTo('AdminMembers'),
  });
  const newMemberCount = preview.isSuccess ? preview.data.newMemberCount : 0;

  return (
    <Screen
      title={t('accounts.import.title')}
      footer={
        <ActionBar write={confirmation}>
          {newMemberCount > 0 ? (
            <WriteButton
              write={confirmation}
              label={t('accounts.import.confirm', { count: newMemberCount })}
              onPress={() => confirmImport({ invite: shouldInvite })}
            />
          ) : (
            <WriteButton
              write={preview}
              icon="file-upload-outline"
              label={t('accounts.import.pick')}
              onPress={preview.error?.isRetryable ? previewFile : pickFile}
            />
          )}
        </ActionBar>
      }
    >
      <ScrollBody>
        {file ? (
          <RowGroup>
            <ListRow
              icon="file-delimited-outline"
              tone="purple"
              title={file.name}
              trailing={
                <LinkButton
                  label={t('common.change')}
                  disabled={preview.isPending || confirmation.isPending}
                  onPress={pickFile}
                />
              }
            />
          </RowGroup>
        ) : (
          <ImportInstructions />
        )}
        {preview.isPending && <Skeleton />}
        {preview.error && <ImportErrors error={preview.error} />}
        {preview.isSuccess && (
          <ImportPreview
            result={preview.data}
            shouldInvite={shouldInvite}
            onShouldInviteChange={setShouldInvite}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
