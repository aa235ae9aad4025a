import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/config/services';
import { useWrite } from '../../shared/hooks/useWrite';
import { useShowSnackbar } from '../../shared/state/snackbar';
import { useImportMembersMutation } from './api';

// Android file providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
];

/** Picks a file and previews it; `confirmImport` then sends the same file to be imported. */
export function useMemberImport({ onImported }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const showSnackbar = useShowSnackbar();
  const [file, setFile] = useState(null);
  const preview = useWrite(useImportMembersMutation());
  const confirmation = useWrite(useImportMembersMutation(), {
    successMessage: (result) => t('accounts.import.done', { count: result.newMemberCount }),
    onSuccess: onImported,
  });

  function previewFile(selectedFile = file) {
    return preview.submit({ file: selectedFile, body: { preview: true } });
  }

  async function pickFile() {
    const pickedFile = await files
      .pickDocument({ mimeTypes: CSV_MIME_TYPES })
      .catch(() => ({ sizeBytes: 0 }));
    if (!pickedFile) return;
    if (pickedFile.sizeBytes === 0) {
      showSnackbar(t('accounts.import.unreadable'), { isError: true });
      return;
    }
    confirmation.reset();
    setFile(pickedFile);
    await previewFile(pickedFile);
  }

  return {
    file,
    preview,
    confirmation,
    pickFile,
    previewFile,
    confirmImport: ({ invite }) => confirmation.submit({ file, body: { invite } }),
  };
}
