import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import { useFilePicker } from '../files/useFilePicker';
import { useImportMembersMutation } from './api';

/** Picks a file and previews it; `confirmImport` then sends the same file to be imported. */
export function useMemberImport({ onImported }) {
  const { t } = useTranslation();
  const preview = useWrite(useImportMembersMutation());
  const confirmation = useWrite(useImportMembersMutation(), {
    successMessage: (result) => t('accounts.import.done', { count: result.newMemberCount }),
    onSuccess: onImported,
  });

  function previewFile(file) {
    confirmation.reset();
    preview.submit({ file, body: { preview: true } });
  }

  const picker = useFilePicker(['csv'], { onAccepted: previewFile });
  return {
    picker,
    preview,
    confirmation,
    retryPreview: () => previewFile(picker.file),
    confirmImport: ({ invite }) => confirmation.submit({ file: picker.file, body: { invite } }),
  };
}
