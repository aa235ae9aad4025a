import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportInstructions } from '../../features/accounts/ImportInstructions';
import { ImportErrors, ImportPreview } from '../../features/accounts/ImportPreview';
import { useMemberImport } from '../../features/accounts/useMemberImport';
import { FileRow } from '../../features/files/FileRow';
import {
  ActionBar,
  InlineBanner,
  LinkButton,
  RowGroup,
  Screen,
  ScrollBody,
  Skeleton,
  WriteButton,
} from '../../shared/ui';

export function MemberImportScreen({ navigation }) {
  const { t } = useTranslation();
  const [shouldInvite, setShouldInvite] = useState(true);
  const { picker, preview, confirmation, retryPreview, confirmImport } = useMemberImport({
    onImported: () => navigation.popTo('AdminMembers'),
  });
  const { file, errorMessage, pickFile } = picker;
  const newMemberCount = file && preview.isSuccess ? preview.data.newMemberCount : 0;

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
              onPress={preview.error?.isRetryable ? retryPreview : pickFile}
            />
          )}
        </ActionBar>
      }
    >
      <ScrollBody>
        {errorMessage && <InlineBanner tone="red" title={errorMessage} />}
        {file ? (
          <>
            <RowGroup>
              <FileRow
                fileType="csv"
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
            {preview.isPending && <Skeleton />}
            {preview.error && <ImportErrors error={preview.error} />}
            {preview.isSuccess && (
              <ImportPreview
                result={preview.data}
                shouldInvite={shouldInvite}
                onShouldInviteChange={setShouldInvite}
              />
            )}
          </>
        ) : (
          <ImportInstructions />
        )}
      </ScrollBody>
    </Screen>
  );
}
